import { reusedKeyDetailsSchema } from '@second-steep/domain/contracts/staff/idempotency'

import { showErrorToast } from '../lib/error-toast'
import { useCatalogMutation } from './catalog-mutation'
import { api, getRefusal } from './client'
import { useIdempotencyHeaders } from './idempotency'

const UPDATE_METHODS = {
  categories: 'put',
  items: 'patch',
  'modifier-groups': 'put',
  locations: 'patch',
} as const

export type Collection = keyof typeof UPDATE_METHODS
export type MenuCollection = Exclude<Collection, 'locations'>

/** Creates a record when `id` is undefined, and otherwise updates it. */
export function useSaveRecord(collection: Collection, id: string | undefined) {
  const headers = useIdempotencyHeaders()
  const updateRecord = (recordId: string, body: object) =>
    api[UPDATE_METHODS[collection]](`/staff/${collection}/${recordId}`, body)

  async function createRecord(body: object) {
    try {
      await api.post(`/staff/${collection}`, body, { headers })
    } catch (error) {
      const refusal = getRefusal(error)
      if (refusal?.code !== 'idempotencyKeyReused') throw error
      // An earlier submission created the record, and the form has changed since.
      const { recordId } = reusedKeyDetailsSchema.parse(refusal.details)
      await updateRecord(recordId, body)
    }
  }

  return useCatalogMutation({
    mutationFn: (body: object) =>
      id ? updateRecord(id, body) : createRecord(body),
  })
}

export function useReorderRecords(collection: MenuCollection) {
  return useCatalogMutation({
    mutationFn: (ids: string[]) =>
      api.put(`/staff/${collection}/sort-order`, { ids }),
    onError: showErrorToast,
  })
}

export function useArchiveRecord(collection: Collection, id: string) {
  return useCatalogMutation({
    mutationFn: () => api.delete(`/staff/${collection}/${id}`),
  })
}

export function useRestoreRecord(collection: Collection, id: string) {
  return useCatalogMutation({
    mutationFn: () => api.post(`/staff/${collection}/${id}/restore`),
    onError: showErrorToast,
  })
}
