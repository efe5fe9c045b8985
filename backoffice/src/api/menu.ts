import type { StaffMenu } from '@second-steep/domain/contracts/staff/catalog'
import type {
  CategoryInput,
  ItemUpdate,
  ModifierGroupInput,
  RewardUpdate,
} from '@second-steep/domain/contracts/staff/menu-input'
import type { Picture } from '@second-steep/domain/contracts/staff/picture'
import { useQuery } from '@tanstack/react-query'

import { showErrorToast } from '../lib/error-toast'
import { useCatalogMutation } from './catalog-mutation'
import { api, fetchJson } from './client'
import { CATALOG_KEY } from './query-client'

const UPLOAD_TIMEOUT_MS = 120_000

export type MenuCollection = 'categories' | 'items' | 'modifier-groups'

export interface AvailabilityTarget {
  locationId: string
  collection: 'items' | 'options'
  id: string
}

export function useStaffMenuQuery() {
  return useQuery({
    queryKey: [...CATALOG_KEY, 'menu'],
    queryFn: () => fetchJson<StaffMenu>('/staff/menu'),
  })
}

export function useSetAvailability({
  locationId,
  collection,
  id,
}: AvailabilityTarget) {
  const path = `/staff/locations/${locationId}/${collection}/${id}`
  return useCatalogMutation({
    mutationFn: (available: boolean) => api.put(path, { available }),
    // Repeated taps reach the server in the order they were made.
    scope: { id: path },
    onError: showErrorToast,
  })
}

async function uploadPhoto(file: File): Promise<string> {
  const response = await api.postForm<Picture>(
    '/staff/pictures',
    { file },
    { timeout: UPLOAD_TIMEOUT_MS },
  )
  return response.data.id
}

export function useSaveItem(id: string | undefined) {
  return useCatalogMutation({
    mutationFn: async ({
      photo,
      ...item
    }: ItemUpdate & { photo: File | null }) => {
      const body = photo
        ? { ...item, pictureId: await uploadPhoto(photo) }
        : item
      return id
        ? api.patch(`/staff/items/${id}`, body)
        : api.post('/staff/items', body)
    },
  })
}

function saveRecord(
  collection: MenuCollection,
  id: string | undefined,
  body: object,
) {
  const path = `/staff/${collection}`
  return id ? api.put(`${path}/${id}`, body) : api.post(path, body)
}

export function useSaveCategory(id: string | undefined) {
  return useCatalogMutation({
    mutationFn: (category: CategoryInput) =>
      saveRecord('categories', id, category),
  })
}

export function useSaveModifierGroup(id: string | undefined) {
  return useCatalogMutation({
    mutationFn: (group: ModifierGroupInput) =>
      saveRecord('modifier-groups', id, group),
  })
}

export function useSaveReward(id: string) {
  return useCatalogMutation({
    mutationFn: (reward: RewardUpdate) =>
      api.put(`/staff/rewards/${id}`, reward),
  })
}

export function useReorderRecords(collection: MenuCollection) {
  return useCatalogMutation({
    mutationFn: (ids: string[]) =>
      api.put(`/staff/${collection}/sort-order`, { ids }),
    onError: showErrorToast,
  })
}

export function useArchiveRecord(collection: MenuCollection, id: string) {
  return useCatalogMutation({
    mutationFn: () => api.delete(`/staff/${collection}/${id}`),
  })
}

export function useRestoreRecord(collection: MenuCollection, id: string) {
  return useCatalogMutation({
    mutationFn: () => api.post(`/staff/${collection}/${id}/restore`),
    onError: showErrorToast,
  })
}
