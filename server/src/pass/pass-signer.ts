import { LRUCache } from 'lru-cache'

import { HOUR_MS } from '../time'
import { renderPassImages } from './pass-images'
import type { PassIssuer } from './pass-issuer'

const CACHE_SIZE_BYTES = 8 * 1024 * 1024

/** Returns a function from a pass.json definition to its signed .pkpass file. */
export function createPassSigner({ certificates, ...identifiers }: PassIssuer) {
  let images: ReturnType<typeof renderPassImages> | undefined

  async function signPassJson(passJson: string): Promise<Buffer> {
    // Imported on first use, to keep its dependencies out of start-up.
    const { PKPass } = await import('passkit-generator')
    images ??= renderPassImages()
    const files = { ...(await images), 'pass.json': Buffer.from(passJson) }
    return new PKPass(files, certificates).getAsBuffer()
  }

  // Signing blocks the event loop. Keyed by content, an entry is never stale.
  const signedPasses = new LRUCache<string, Buffer>({
    maxSize: CACHE_SIZE_BYTES,
    sizeCalculation: (pass) => pass.length,
    ttl: HOUR_MS,
    fetchMethod: signPassJson,
  })

  return (definition: object): Promise<Buffer> =>
    signedPasses.forceFetch(JSON.stringify({ ...definition, ...identifiers }))
}
