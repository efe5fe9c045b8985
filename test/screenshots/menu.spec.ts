import { randomUUID } from 'node:crypto'

import { getButton, getVisibleText } from '../browser/support/app-actions'
import { markSoldOut, updateItem } from '../browser/support/catalog-edits'
import { expect, test } from '../browser/support/fixtures'
import {
  addItemFromMenu,
  confirmLocationSheet,
  getAddButton,
  getSearchField,
  openItemFromMenu,
  openLocationSheet,
} from '../browser/support/menu-actions'
import { captureApp } from './capture'

test('menu and search', async ({ page, openApp }) => {
  await openApp('/menu')
  await getAddButton(page, 'Strawberry Matcha').click()
  await captureApp(page, 'menu')

  await getSearchField(page).fill('mat')
  await getSearchField(page).press('Enter')
  await captureApp(page, 'menu-search')
  await getSearchField(page).fill('macha')
  await captureApp(page, 'menu-no-match')
  await getSearchField(page).clear()
  await captureApp(page, 'menu-recent-searches')
})

test('dietary filters', async ({ page, openApp }) => {
  await openApp('/menu')
  await getButton(page, 'Dietary filters').click()
  await page.getByRole('checkbox', { name: 'Vegan' }).click()
  await captureApp(page, 'menu-filters')
})

test('location sheet and a closed cafe', async ({ page, openApp, cafe }) => {
  await cafe.devConsole.put('/clock', { now: '2027-01-12T01:00:00Z' })
  await openApp('/menu')
  await addItemFromMenu(page, 'Usucha')
  const sheet = await openLocationSheet(page)
  await getButton(sheet, 'This week at Alder Street').click()
  await sheet.getByRole('radio', { name: 'Canal Yard' }).click()
  await captureApp(page, 'location-hours')

  await getButton(sheet, 'This week at Canal Yard').click()
  await sheet.getByRole('radio', { name: 'Dine in' }).click()
  await captureApp(page, 'location-dine-in')
  await confirmLocationSheet(page, { table: '12' })
  await expect(sheet).toBeHidden()
  await captureApp(page, 'menu-closed')
})

test('loading and offline', async ({ page, openApp, cafe }) => {
  await cafe.setFault('timeout')
  await openApp('/menu')
  await expect(page.getByRole('status', { name: 'Loading' })).toBeVisible()
  await captureApp(page, 'menu-loading')

  await cafe.setFault('offline')
  await page.reload()
  await expect(getVisibleText(page, "You're offline")).toBeVisible()
  await captureApp(page, 'menu-first-launch-offline')
})

test('item detail', async ({ page, openApp }) => {
  await openApp('/menu')
  await openItemFromMenu(page, 'Strawberry Matcha')
  await captureApp(page, 'item')

  await page.getByRole('radio', { name: 'Oat milk' }).click()
  await page.getByLabel('Special request').fill('Light ice, please')
  await captureApp(page, 'item-options')
})

test('item states', async ({ page, openApp, cafe }) => {
  const name = 'Slow-Steeped Brown Sugar and Toasted Cinnamon Latte'
  await markSoldOut(cafe, 'Latte', 'Whole milk')
  await updateItem(cafe, 'Latte', { name })
  await openApp('/menu', await cafe.createMember({ coinBalance: 120 }))
  await openItemFromMenu(page, name)
  await captureApp(page, 'item-choice-required')

  await page.getByRole('radio', { name: 'Oat milk' }).click()
  await page.getByRole('checkbox', { name: 'Use 100 coins' }).click()
  await captureApp(page, 'item-reward')

  await page.goto(`/item/${randomUUID()}`)
  await expect(getButton(page, 'Browse the menu')).toBeVisible()
  await captureApp(page, 'item-gone')
})
