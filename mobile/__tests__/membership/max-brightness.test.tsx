import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { act, render } from '@testing-library/react-native'
import { AppState } from 'react-native'

import { useMaxBrightness } from '@/hooks/use-max-brightness'
import { ServicesContext } from '@/hooks/use-services'

const Stack = createNativeStackNavigator()
const navigation = createNavigationContainerRef()

let changes

const services = {
  screenBrightness: {
    maximizeBrightness: async () => changes.push('maximize'),
    restoreBrightness: async () => changes.push('restore'),
  },
  crashReporter: { reportError: jest.fn() },
}

function BrightScreen() {
  useMaxBrightness()
  return null
}

function setAppState(state) {
  const [, listener] = AppState.addEventListener.mock.lastCall
  listener(state)
}

beforeEach(() => {
  changes = []
  render(
    <ServicesContext value={services}>
      <NavigationContainer ref={navigation}>
        <Stack.Navigator>
          <Stack.Screen name="Card" component={BrightScreen} />
          <Stack.Screen name="Profile">{() => null}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </ServicesContext>,
  )
})

test('restores the brightness when another screen opens', () => {
  act(() => navigation.navigate('Profile'))
  expect(changes).toEqual(['maximize', 'restore'])
})

test('restores the brightness while the app is inactive', () => {
  setAppState('inactive')
  setAppState('active')
  expect(changes).toEqual(['maximize', 'restore', 'maximize'])
})
