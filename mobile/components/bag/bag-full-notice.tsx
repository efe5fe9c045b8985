import { MAX_ORDER_LINES } from '@second-steep/domain/limits'
import { useTranslation } from 'react-i18next'

import { Notice } from '@/components/ui/notice'

export function BagFullNotice() {
  const { t } = useTranslation('bag')
  return (
    <Notice
      variant="danger"
      title={t('full.title')}
      message={t('full.message', { max: MAX_ORDER_LINES })}
    />
  )
}
