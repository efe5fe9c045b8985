/** Sets the stand-in's permission; call it before opening the app. */
export function denyNotifications(page) {
  return page.addInitScript(() =>
    localStorage.setItem('second-steep.dev.push-permission', 'denied'),
  )
}
