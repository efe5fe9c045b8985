import type {
  StaffItem,
  StaffMenu,
} from '@second-steep/domain/contracts/staff/catalog'

/** Omits archived items, whether or not the category is archived. */
export function listCategoryItems(
  menu: StaffMenu,
  categoryId: string,
): StaffItem[] {
  return menu.items.filter(
    (item) => item.categoryId === categoryId && !item.isArchived,
  )
}
