import { createPrivateKey, X509Certificate } from 'node:crypto'

import * as z from 'zod'

/** Accepts `\n` for a line break, since many hosts take one-line values only. */
function createPemSchema(parsePem: (pem: string) => unknown, message: string) {
  return z
    .string()
    .overwrite((text) => text.replaceAll('\\n', '\n'))
    .refine((pem) => {
      try {
        parsePem(pem)
        return true
      } catch {
        return false
      }
    }, message)
}

const certificateSchema = createPemSchema(
  (pem) => new X509Certificate(pem),
  'must be a certificate in PEM format',
)
const privateKeySchema = createPemSchema(
  (pem) => createPrivateKey({ key: pem, passphrase: '' }),
  'must be an unencrypted private key in PEM format',
)

export const passSettingsShape = {
  PASS_TYPE_ID: z
    .string()
    .startsWith('pass.', 'must start with "pass."')
    .optional(),
  PASS_SIGNER_CERT: certificateSchema.optional(),
  PASS_SIGNER_KEY: privateKeySchema.optional(),
  PASS_WWDR_CERT: certificateSchema.optional(),
}
