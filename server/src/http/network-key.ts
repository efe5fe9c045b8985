import ipaddr from 'ipaddr.js'

/** An IPv6 client controls a whole /64 prefix, so that counts as one address. */
export function getNetworkKey(address: string): string {
  if (!ipaddr.IPv6.isValid(address)) return address
  const ipv6 = ipaddr.IPv6.parse(address)
  return ipv6.isIPv4MappedAddress()
    ? ipv6.toIPv4Address().toString()
    : ipv6.parts.slice(0, 4).join(':')
}
