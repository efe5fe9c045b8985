import '@expo/metro-runtime'
import './covered-screens.css'

import { Toaster } from 'burnt/web'
import { registerRootComponent } from 'expo'

import { createApp } from '@/app/create-app'

import { devServices } from './dev-services'
import { CardEntrySheets } from './stand-ins/card-entry'
import { startSmsInbox } from './stand-ins/sms-inbox'
import { SystemBanner } from './system-banner'

const App = createApp(devServices)
startSmsInbox()

registerRootComponent(() => (
  <App>
    <CardEntrySheets />
    <SystemBanner />
    <Toaster position="top-center" />
  </App>
))
