// i18next needs Intl.PluralRules, which Hermes does not implement.
import 'intl-pluralrules'

import { formatInteger } from '@second-steep/domain/money'
import i18next from 'i18next'
import { initReactI18next } from 'react-i18next'

import { englishStrings } from './english-strings'

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common'
    resources: typeof englishStrings
  }
}

export function initializeI18n() {
  void i18next.use(initReactI18next).init({
    lng: 'en',
    resources: { en: englishStrings },
    defaultNS: 'common',
    initAsync: false,
    // React Native renders strings as text, never as markup.
    interpolation: { escapeValue: false },
  })
  i18next.services.formatter?.add('integer', formatInteger)
}
