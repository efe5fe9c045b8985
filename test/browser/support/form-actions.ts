import { expect } from '@playwright/test'

import { getButton } from './app-actions'

export function getField(scope, label) {
  return scope.getByLabel(label, { exact: true })
}

export function getGroup(scope, name) {
  return scope.getByRole('group', { name, exact: true })
}

/** Presses a back office button, and returns the dialog that it opens. */
export async function openForm(page, buttonName) {
  await getButton(page, buttonName).click()
  return page.getByRole('dialog')
}

export async function fillFields(scope, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await getField(scope, label).fill(value)
  }
}

export async function saveForm(form) {
  await getButton(form, /^Save /).click()
  await expect(form).toBeHidden()
}
