import { PALETTES } from '@second-steep/domain/theme'
import type { Barcode } from 'passkit-generator'

import { listLocationContacts } from '../catalog/location-contacts'
import type { ServerContext } from '../context'
import type { MemberRow } from '../database/tables/accounts'
import { getLocalDate } from '../time'

// Wallet shows the first format that it can draw, and watchOS lacks Code 128.
const BARCODE_FORMATS: Barcode['format'][] = [
  'PKBarcodeFormatCode128',
  'PKBarcodeFormatQR',
]

function formatRgb(hexColor: string): string {
  return `rgb(${Buffer.from(hexColor.slice(1), 'hex').join(', ')})`
}

async function buildBackFields(context: ServerContext) {
  const locations = await listLocationContacts(context)
  return [
    {
      key: 'coins',
      label: 'Your coins',
      value:
        'Show this card when you pay at the counter to earn coins. Your balance, tier and rewards are in the Second Steep app.',
    },
    ...locations.map(({ id, name, address, formattedPhone }) => ({
      key: `location-${id}`,
      label: name,
      value: `${address}\n${formattedPhone}`,
    })),
    {
      key: 'privacy',
      label: 'Privacy',
      value: `${context.settings.PUBLIC_URL}/privacy`,
    },
  ]
}

/** Omits the balance and tier, because an installed pass is never updated. */
export async function buildPassDefinition(
  context: ServerContext,
  member: MemberRow,
) {
  const joinDate = getLocalDate(
    member.createdAt,
    context.settings.CAFE_TIME_ZONE,
  )
  return {
    formatVersion: 1,
    // The same serial number makes Wallet replace the installed pass.
    serialNumber: member.id,
    organizationName: 'Second Steep',
    logoText: 'Second Steep',
    description: 'Second Steep membership card',
    backgroundColor: formatRgb(PALETTES.light.matcha),
    foregroundColor: formatRgb(PALETTES.light['on-matcha']),
    labelColor: formatRgb(PALETTES.light['on-matcha-accent']),
    barcodes: BARCODE_FORMATS.map((format) => ({
      format,
      message: member.memberCode,
      messageEncoding: 'iso-8859-1',
      altText: member.memberCode,
    })),
    storeCard: {
      primaryFields: [
        { key: 'title', label: 'Scan to earn coins', value: 'Member' },
      ],
      secondaryFields: [
        ...(member.name
          ? [{ key: 'name', label: 'Name', value: member.name }]
          : []),
        { key: 'joined', label: 'Member since', value: String(joinDate.year) },
      ],
      backFields: await buildBackFields(context),
    },
  }
}
