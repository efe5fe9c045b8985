import { generateKeyPairSync, randomBytes } from 'node:crypto'

import forge from 'node-forge'

const PASS_TYPE_ID = 'pass.example.secondsteep.membership'
const APPLE_TEAM_ID = 'DEVTEAM001'

// Nothing trusts this key, and every test server generates one at start.
const KEY_LENGTH_BITS = 1024

function createSelfSignedCertificate(keys: {
  publicKey: string
  privateKey: string
}): string {
  const name = [
    { name: 'commonName', value: `Pass Type ID: ${PASS_TYPE_ID}` },
    { name: 'organizationalUnitName', value: APPLE_TEAM_ID },
  ]
  const certificate = forge.pki.createCertificate()
  certificate.serialNumber = '01'
  certificate.publicKey = forge.pki.publicKeyFromPem(keys.publicKey)
  certificate.validity.notAfter.setFullYear(new Date().getFullYear() + 1)
  certificate.setSubject(name)
  certificate.setIssuer(name)
  certificate.sign(
    forge.pki.privateKeyFromPem(keys.privateKey),
    forge.md.sha256.create(),
  )
  return forge.pki.certificateToPem(certificate)
}

function createFingerprint(): string {
  const hexDigits = randomBytes(32).toString('hex').toUpperCase()
  return hexDigits.replace(/..(?!$)/g, '$&:')
}

/**
 * Throwaway wallet pass and app link settings, held in memory only. The
 * certificate is its own issuer, so Apple Wallet rejects the passes it signs.
 */
export function createPassSettings() {
  const keys = generateKeyPairSync('rsa', {
    modulusLength: KEY_LENGTH_BITS,
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs1', format: 'pem' },
  })
  const certificate = createSelfSignedCertificate(keys)
  return {
    PASS_TYPE_ID,
    APPLE_TEAM_ID,
    PASS_SIGNER_CERT: certificate,
    PASS_SIGNER_KEY: keys.privateKey,
    PASS_WWDR_CERT: certificate,
    ANDROID_CERT_FINGERPRINTS: createFingerprint(),
  }
}
