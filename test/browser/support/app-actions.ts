/** Screens stay mounted under the one on top, so only visible text counts. */
export function getVisibleText(scope, text, options?) {
  return scope
    .getByText(text, options)
    .and(scope.locator(':not([aria-hidden="true"] *)'))
    .filter({ visible: true })
}

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true })
}

export function openTab(page, name) {
  return page.getByRole('tab', { name, exact: true }).click()
}

export function openBag(page) {
  return getButton(page, /^Bag, /).click()
}

/** The dev entry's stand-in for an incoming text or push. */
export function getSystemBanner(page) {
  return page.getByRole('region', { name: 'Notification', exact: true })
}

/** Waits until the offline cache, which is saved once a second, holds `text`. */
export function waitUntilCached(page, text) {
  return page.waitForFunction(
    (expectedText) =>
      localStorage.getItem('second-steep.query-cache')?.includes(expectedText),
    text,
  )
}
