import { expect } from '@playwright/test'

import { getButton, getVisibleText, openTab } from './app-actions'

export function getSearchField(page) {
  return page.getByRole('textbox', { name: 'Search the menu' })
}

/** The button that opens an item; its label starts with the item's name. */
export function getMenuRow(page, name) {
  return getButton(page, new RegExp(`^${name}, \\$`))
}

export function getAddButton(page, name) {
  return getButton(page, new RegExp(`^Add ${name} to bag`))
}

/** The list renders only nearby rows, so a search brings the item into view. */
async function findInMenu(page, name) {
  await openTab(page, 'Menu')
  await getSearchField(page).fill(name)
  await expect(getVisibleText(page, /^\d+ results?$/)).toBeVisible()
}

/** Adds the item with its default options, starting from any tab. */
export async function addItemFromMenu(page, name) {
  await findInMenu(page, name)
  await getAddButton(page, name).click()
  await getButton(page, 'Cancel').click()
}

export async function openItemFromMenu(page, name) {
  await findInMenu(page, name)
  await getMenuRow(page, name).click()
}

function getLocationSheet(page) {
  return page.getByRole('dialog', { name: 'Where and how' })
}

export async function openLocationSheet(page) {
  await getButton(page, /^Change location or mode/).click()
  return getLocationSheet(page)
}

/** Fills in the open sheet with `{ location?, mode?, table? }` and confirms. */
export async function confirmLocationSheet(page, { location, mode, table }) {
  const sheet = getLocationSheet(page)
  if (location) await sheet.getByRole('radio', { name: location }).click()
  if (mode) await sheet.getByRole('radio', { name: mode }).click()
  if (table) await sheet.getByLabel('Table number', { exact: true }).fill(table)
  await getButton(sheet, 'Confirm').click()
}

export function getBagLine(page, name) {
  return page.getByRole('group', { name, exact: true })
}

export function getValueRow(page, label, value) {
  return page.getByRole('group', { name: `${label}: ${value}`, exact: true })
}
