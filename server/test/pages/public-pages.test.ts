import { describe, expect, it } from 'vitest'

import { createTestCafe } from '../../../test/support/test-cafe'
import { startTestServer } from '../../../test/support/test-server'

const FINGERPRINT = Array(32).fill('AB').join(':')

const server = await startTestServer({
  environment: {
    APPLE_TEAM_ID: 'TEAM123456',
    ANDROID_CERT_FINGERPRINTS: FINGERPRINT.toLowerCase(),
  },
})
await createTestCafe(await server.createStaff('owner'), {
  name: '<b>Alder</b> & {{title}}',
})
await server.createMember({ name: 'Zuleika', referralCode: 'K7MQ2XWP' })

describe('the invite page', () => {
  it.each([
    '/invite/K7MQ2XWP',
    '/invite/k7mq2xwp/',
    '/invite/K7MQ2XWP.',
    '/invite/K7MQ2XWP?from=chat',
  ])('shows the code and links to the app at %s', async (path) => {
    const { status, body } = await server.guest.get(path)

    expect(status).toBe(200)
    expect(body).toContain('>K7MQ2XWP<')
    expect(body).toContain('href="secondsteep://invite/K7MQ2XWP">Open the app<')
  })

  it('does not name the member who invited', async () => {
    expect((await server.guest.get('/invite/K7MQ2XWP')).body).not.toContain(
      'Zuleika',
    )
  })

  it.each(['ZZZZZZZZ', 'K7MQ', '%3Cb%3E', ''])(
    'explains the unknown code %j',
    async (code) => {
      const { status, body } = await server.guest.get(`/invite/${code}`)

      expect(status).toBe(404)
      expect(body).toContain('Ask your friend to send their link again.')
    },
  )
})

describe.each(['/invite/K7MQ2XWP', '/privacy', '/delete-account'])(
  '%s',
  (path) => {
    it("shows the cafe's contact details", async () => {
      const { body } = await server.guest.get(path)

      expect(body).toContain('1 Test Street')
      expect(body).toContain('<a href="tel:+12025550100">(202) 555-0100</a>')
    })

    it('renders markup in a location name as text', async () => {
      expect((await server.guest.get(path)).body).toContain(
        '&lt;b&gt;Alder&lt;&#x2F;b&gt; &amp; {{title}}',
      )
    })
  },
)

describe('page assets', () => {
  it.each([
    ['style.css', 'text/css; charset=utf-8'],
    ['mark.svg', 'image/svg+xml'],
    ['font-700.woff2', 'font/woff2'],
  ])('serves %s as %s', async (fileName, contentType) => {
    expect(await server.guest.get(`/page-assets/${fileName}`)).toMatchObject({
      status: 200,
      headers: { 'content-type': contentType },
    })
  })
})

describe('app link files', () => {
  it('associate invite links with the iOS app', async () => {
    const { body } = await server.guest.get(
      '/.well-known/apple-app-site-association',
    )

    expect(body.applinks.details).toEqual([
      {
        appIDs: ['TEAM123456.com.secondsteep.app'],
        components: [{ '/': '/invite/*' }],
      },
    ])
  })

  it('associate the site with the Android app', async () => {
    const { body } = await server.guest.get('/.well-known/assetlinks.json')

    expect(body).toEqual([
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: 'com.secondsteep.app',
          sha256_cert_fingerprints: [FINGERPRINT],
        },
      },
    ])
  })
})
