import { getButton } from './app-actions'

export function getHistoryCards(page) {
  return page.getByRole('group', { name: /^Order \d+$/ })
}

export function reorderNewestOrder(page) {
  return getButton(getHistoryCards(page).first(), 'Reorder').click()
}
