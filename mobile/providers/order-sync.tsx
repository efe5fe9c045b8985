export function OrderSync() {
  return null
}
