import type { StackRoutes } from './routes'

// Types every useNavigation() call.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
