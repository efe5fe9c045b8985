import { zodResolver } from '@hookform/resolvers/zod'
import type { BagLine } from '@second-steep/domain/bag'
import { findUnavailableLines } from '@second-steep/domain/bag-review'
import {
  type FulfilmentChoice,
  fulfilmentFormSchema,
} from '@second-steep/domain/contracts/fulfilment-form'
import type { CafeLocation } from '@second-steep/domain/contracts/location'
import type { Menu } from '@second-steep/domain/contracts/menu'
import type { Mode } from '@second-steep/domain/fulfilment'
import { useMutation, useQuery } from '@tanstack/react-query'
import { useForm, useWatch } from 'react-hook-form'

import { getMenuQuery } from '@/api/catalog'
import { getMenuIndex } from '@/hooks/catalog/use-catalog'
import { useCurrentLocation } from '@/hooks/catalog/use-locations'
import { useBagStore } from '@/stores/bag.store'

function resolveMode(location: CafeLocation | undefined, mode: Mode): Mode {
  return location?.modes.includes(mode) ? mode : (location?.modes[0] ?? mode)
}

export function useFulfilmentForm(
  onConfirmed: (choice: FulfilmentChoice) => void,
) {
  const bag = useBagStore()
  const { control, handleSubmit, reset, setValue } = useForm({
    resolver: zodResolver(fulfilmentFormSchema),
    mode: 'onChange',
    defaultValues: {
      locationId: bag.locationId ?? '',
      mode: resolveMode(useCurrentLocation(), bag.mode),
      tableNumber: String(bag.tableNumber ?? ''),
    },
  })
  const [locationId, mode, tableNumber] = useWatch({
    control,
    name: ['locationId', 'mode', 'tableNumber'],
  })
  const isMoving = locationId !== bag.locationId
  const menuQuery = useQuery(getMenuQuery(locationId))

  function findRemovedLines(lines: BagLine[], menu: Menu | undefined) {
    return isMoving && menu
      ? findUnavailableLines(lines, getMenuIndex(menu))
      : []
  }

  const menuCheck = useMutation({
    async mutationFn() {
      if (!isMoving || !menuQuery.isStale) return menuQuery.data
      // After a failed refetch, `data` is the cached menu if there is one.
      const { data: menu, error } = await menuQuery.refetch({
        cancelRefetch: false,
      })
      if (!menu) throw error
      return menu
    },
  })

  // The callback does not run after unmount, so closing the sheet cancels.
  const confirm = handleSubmit((choice) =>
    menuCheck.mutate(undefined, {
      onSuccess(menu) {
        const { lines } = useBagStore.getState()
        bag.setFulfilment(choice, findRemovedLines(lines, menu))
        onConfirmed(choice)
      },
    }),
  )

  function selectLocation(location: CafeLocation) {
    if (location.id === locationId) return
    menuCheck.reset()
    reset({
      locationId: location.id,
      mode: resolveMode(location, mode),
      tableNumber: '',
    })
  }

  return {
    control,
    locationId,
    mode,
    // formState.isValid resolves asynchronously, which makes the button flicker.
    isTableMissing: !fulfilmentFormSchema.safeParse({
      locationId,
      mode,
      tableNumber,
    }).success,
    removedLines: findRemovedLines(bag.lines, menuQuery.data),
    isConfirming: menuCheck.isPending,
    // A reconnection loads the menu, which resolves the error.
    error: menuQuery.data ? null : menuCheck.error,
    selectLocation,
    selectMode: (nextMode: Mode) =>
      setValue('mode', nextMode, { shouldValidate: true }),
    confirm,
  }
}
