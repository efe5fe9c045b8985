import { randomUUID } from 'node:crypto'

import { createApiClient } from './api-client'
import { getSuccessBody } from './test-cafe'

/** Adds an account through the API, and resolves to it with its password. */
export async function addStaffAccount(owner, overrides = {}) {
  const request = {
    name: 'Theo',
    email: `${randomUUID()}@example.com`,
    role: 'barista',
    password: 'a long enough password',
    ...overrides,
  }
  return {
    ...request,
    ...getSuccessBody(await owner.post('/staff/accounts', request)),
  }
}

export function submitCredentials(server, { email, password }, headers?) {
  return server.guest.post('/staff/session', { email, password }, headers)
}

/** Resolves to a client that holds the session cookie. */
export async function signInAsStaff(server, credentials) {
  const response = await submitCredentials(server, credentials)
  getSuccessBody(response)
  const [cookie] = response.headers['set-cookie'].split(';')
  return createApiClient(server.url, { cookie })
}

export async function getSignedInStaff(client) {
  return getSuccessBody(await client.get('/staff/session')).staff
}
