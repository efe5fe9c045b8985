import fastify from 'fastify'

import { type ListenAddress, listenOnPort } from '../../server/src/start-server'

/** Checks that `address` is free; port 0 resolves to any free port. */
export function resolvePort(
  address: ListenAddress,
  portSetting: string,
): Promise<number> {
  const probe = fastify()
  return listenOnPort(probe, address, portSetting).finally(() => probe.close())
}
