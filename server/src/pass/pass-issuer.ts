import { createPrivateKey, X509Certificate } from 'node:crypto'

import type { Settings } from '../settings'
import { StartupError } from '../startup-error'

export interface PassIssuer {
  passTypeIdentifier: string
  teamIdentifier: string
  certificates: { signerCert: string; signerKey: string; wwdr: string }
}

/** Returns null when no PASS_ setting is set, and throws when only some are. */
export function readPassIssuer(settings: Settings): PassIssuer | null {
  const {
    PASS_TYPE_ID: passTypeIdentifier,
    APPLE_TEAM_ID: teamIdentifier,
    PASS_SIGNER_CERT: signerCert,
    PASS_SIGNER_KEY: signerKey,
    PASS_WWDR_CERT: wwdr,
  } = settings
  if (!(passTypeIdentifier || signerCert || signerKey || wwdr)) return null

  if (!(
    passTypeIdentifier &&
    teamIdentifier &&
    signerCert &&
    signerKey &&
    wwdr
  )) {
    throw new StartupError(
      'Wallet passes need all of APPLE_TEAM_ID, PASS_TYPE_ID, PASS_SIGNER_CERT, PASS_SIGNER_KEY and PASS_WWDR_CERT.',
    )
  }
  if (
    !new X509Certificate(signerCert).checkPrivateKey(
      createPrivateKey(signerKey),
    )
  ) {
    throw new StartupError(
      'PASS_SIGNER_KEY is not the private key of PASS_SIGNER_CERT.',
    )
  }
  return {
    passTypeIdentifier,
    teamIdentifier,
    certificates: { signerCert, signerKey, wwdr },
  }
}
