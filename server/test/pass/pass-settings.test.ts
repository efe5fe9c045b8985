import { describe, expect, it } from 'vitest'

import { DEV_ENVIRONMENT } from '../../../dev/server/dev-environment'
import { createPassSettings } from '../../../dev/server/pass-certificates'
import { startTestServer } from '../../../test/support/test-server'
import { readPassIssuer } from '../../src/pass/pass-issuer'
import { parseEnvironment, settingsSchema } from '../../src/settings'

const server = await startTestServer()
const passSettings = createPassSettings()

function readIssuerWith(overrides) {
  const environment = {
    ...DEV_ENVIRONMENT,
    DATABASE_URL: server.testDatabase.url,
    ...passSettings,
    ...overrides,
  }
  return readPassIssuer(parseEnvironment(settingsSchema, environment))
}

describe('pass settings', () => {
  it('accept a PEM value written on one line', () => {
    const signerKey = passSettings.PASS_SIGNER_KEY

    const issuer = readIssuerWith({
      PASS_SIGNER_KEY: signerKey.replaceAll('\n', '\\n'),
    })

    expect(issuer.certificates.signerKey).toBe(signerKey)
  })

  it.each([
    [
      'a file path as the certificate',
      { PASS_SIGNER_CERT: 'pass.pem' },
      'PASS_SIGNER_CERT: must be a certificate in PEM format',
    ],
    [
      'a certificate as the key',
      { PASS_SIGNER_KEY: passSettings.PASS_SIGNER_CERT },
      'PASS_SIGNER_KEY: must be an unencrypted private key',
    ],
    [
      "another certificate's key",
      { PASS_SIGNER_KEY: createPassSettings().PASS_SIGNER_KEY },
      'is not the private key of PASS_SIGNER_CERT',
    ],
    ['an incomplete set', { PASS_WWDR_CERT: '' }, 'Wallet passes need all of'],
  ])('reject %s', (_problem, overrides, expectedMessage) => {
    expect(() => readIssuerWith(overrides)).toThrow(expectedMessage)
  })
})

describe('a server without pass settings', () => {
  it.each([
    ['GET', '/me/pass'],
    ['POST', '/me/pass-link'],
  ])('refuses %s %s as unavailable', async (method, path) => {
    const member = await server.createMember()

    expect(await member.request(method, path)).toMatchObject({
      status: 404,
      body: { code: 'passUnavailable' },
    })
  })
})
