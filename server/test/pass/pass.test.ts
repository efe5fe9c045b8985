import { hash, verify } from 'node:crypto'

import { unzipSync } from 'fflate'
import forge from 'node-forge'
import { PKPass } from 'passkit-generator'
import sharp from 'sharp'
import { describe, expect, it, vi } from 'vitest'

import { createPassSettings } from '../../../dev/server/pass-certificates'
import {
  countOutcomes,
  runConcurrently,
} from '../../../test/support/membership'
import { createTestCafe, getSuccessBody } from '../../../test/support/test-cafe'
import { startTestServer } from '../../../test/support/test-server'
import { MINUTE_MS } from '../../src/time'

const passSettings = createPassSettings()
const server = await startTestServer({ environment: passSettings })
await createTestCafe(await server.createStaff('owner'))

async function downloadPass(client, path = '/me/pass') {
  const files = unzipSync(getSuccessBody(await client.get(path)))
  const readJson = (name) => JSON.parse(Buffer.from(files[name]).toString())
  return {
    files,
    definition: readJson('pass.json'),
    manifest: readJson('manifest.json'),
  }
}

/** Reads the signer's attributes and signature from a PKCS #7 message. */
function parseSignature(bytes) {
  const { asn1, pkcs7, pki } = forge
  const { rawCapture } = pkcs7.messageFromAsn1(
    asn1.fromDer(Buffer.from(bytes).toString('binary')),
  )
  const attributeSet = asn1.create(
    asn1.Class.UNIVERSAL,
    asn1.Type.SET,
    true,
    rawCapture.authenticatedAttributes,
  )
  const attributes = attributeSet.value.map(({ value: [oid, values] }) => [
    pki.oids[asn1.derToOid(oid.value)],
    values.value[0].value,
  ])
  return {
    attributes: Object.fromEntries(attributes),
    signedBytes: Buffer.from(asn1.toDer(attributeSet).getBytes(), 'binary'),
    signature: Buffer.from(rawCapture.signature, 'binary'),
  }
}

async function createLinkPath(member) {
  return new URL(getSuccessBody(await member.post('/me/pass-link')).url)
    .pathname
}

describe('GET /me/pass', async () => {
  const member = await server.createMember({ name: 'Zoë "Z" <b>' })
  const { files, definition, manifest } = await downloadPass(member)

  it('has the content type that Wallet opens', async () => {
    expect((await member.get('/me/pass')).headers['content-type']).toBe(
      'application/vnd.apple.pkpass',
    )
  })

  it('lists the SHA-1 of every other file in the manifest', () => {
    const expectedEntries = Object.entries(files)
      .filter(([name]) => name !== 'manifest.json' && name !== 'signature')
      .map(([name, bytes]) => [name, hash('sha1', bytes)])

    expect(manifest).toEqual(Object.fromEntries(expectedEntries))
  })

  it('signs the manifest with the configured certificate', () => {
    const { attributes, signedBytes, signature } = parseSignature(
      files.signature,
    )

    expect(attributes).toMatchObject({
      messageDigest: hash('sha1', files['manifest.json'], 'binary'),
      signingTime: expect.any(String),
    })
    expect(
      verify('sha1', signedBytes, passSettings.PASS_SIGNER_CERT, signature),
    ).toBe(true)
  })

  it('identifies its issuer and its member', () => {
    expect(definition).toMatchObject({
      formatVersion: 1,
      passTypeIdentifier: passSettings.PASS_TYPE_ID,
      teamIdentifier: passSettings.APPLE_TEAM_ID,
      serialNumber: member.id,
      organizationName: 'Second Steep',
      description: 'Second Steep membership card',
      backgroundColor: 'rgb(31, 77, 54)',
    })
  })

  it('encodes the member code as Code 128, then as QR', () => {
    const content = {
      message: member.memberCode,
      messageEncoding: 'iso-8859-1',
    }

    expect(definition.barcodes).toMatchObject([
      { format: 'PKBarcodeFormatCode128', ...content },
      { format: 'PKBarcodeFormatQR', ...content },
    ])
  })

  it('shows the name as it was typed', () => {
    expect(definition.storeCard.secondaryFields[0].value).toBe('Zoë "Z" <b>')
  })

  it("has the cafe's contact details on the back", () => {
    expect(definition.storeCard.backFields).toContainEqual(
      expect.objectContaining({
        label: 'Test Street',
        value: '1 Test Street\n(202) 555-0100',
      }),
    )
  })

  it.each([
    ['icon.png', 29, 29],
    ['logo@2x.png', 72, 72],
    ['strip@3x.png', 1125, 432],
  ])('holds %s at %i by %i pixels', async (name, width, height) => {
    expect(await sharp(files[name]).metadata()).toMatchObject({
      format: 'png',
      width,
      height,
    })
  })
})

describe('the pass cache', () => {
  it('signs an unchanged pass once', async () => {
    const member = await server.createMember()
    const signPass = vi.spyOn(PKPass.prototype, 'getAsBuffer')

    await runConcurrently(3, () => downloadPass(member))
    await downloadPass(member)

    expect(signPass).toHaveBeenCalledOnce()
  })

  it('serves the new name after a change', async () => {
    const member = await server.createMember()
    await downloadPass(member)

    await member.patch('/me', { name: 'Noor' })

    const { definition } = await downloadPass(member)
    expect(definition.storeCard.secondaryFields[0].value).toBe('Noor')
  })
})

describe('a pass link', () => {
  it("serves its member's pass without an Authorization header", async () => {
    const member = await server.createMember()

    const { definition } = await downloadPass(
      server.guest,
      await createLinkPath(member),
    )

    expect(definition.serialNumber).toBe(member.id)
  })

  it('can be fetched twice', async () => {
    const path = await createLinkPath(await server.createMember())

    const responses = [
      await server.guest.get(path),
      await server.guest.get(path),
    ]

    expect(countOutcomes(responses)).toEqual({ 200: 2 })
  })

  it('expires after 5 minutes', async () => {
    const path = await createLinkPath(await server.createMember())
    server.clock.advanceTime(5 * MINUTE_MS)

    expect((await server.guest.get(path)).status).toBe(404)
  })

  it('stops working when the account is deleted', async () => {
    const member = await server.createMember()
    const path = await createLinkPath(member)
    await member.delete('/me')

    expect((await server.guest.get(path)).status).toBe(404)
  })

  it("does not serve another member's pass", async () => {
    const member = await server.createMember()
    const otherMember = await server.createMember()
    const path = await createLinkPath(member)

    expect(
      (await server.guest.get(path.replace(member.id, otherMember.id))).status,
    ).toBe(404)
  })

  it.each([
    ['a later expiry', (path) => path.replace(/\.\d/, '.9')],
    ['its end cut off', (path) => path.slice(0, -5)],
    ['no valid ticket', () => '/passes/%00'],
  ])('is refused with %s', async (_change, changePath) => {
    const path = await createLinkPath(await server.createMember())

    expect((await server.guest.get(changePath(path))).status).toBe(404)
  })
})
