import type { BagLine } from '@second-steep/domain/bag'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Notice } from '@/components/ui/notice'

interface Props {
  title: string
  lines: BagLine[]
  locationName: string
  action?: ReactNode
}

export function UnavailableLinesNotice({
  lines,
  locationName,
  ...noticeProps
}: Props) {
  const { t } = useTranslation('location')
  const names = [...new Set(lines.map(({ name }) => name))]
  if (names.length === 0) return null
  return (
    <Notice
      icon="bag-remove"
      message={t('unavailable.message', {
        count: names.length,
        names: names.join(', '),
        location: locationName,
      })}
      {...noticeProps}
    />
  )
}
