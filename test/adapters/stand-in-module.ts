import { createCardToken } from '../../dev/server/card-token'
import { createStandIns } from '../../dev/server/stand-ins/stand-ins'

export const { sms, payments, push } = createStandIns()

export const sandbox = {
  createApprovedToken: () => createCardToken('approve'),
  createDeclinedToken: () => createCardToken('decline'),
  phone: '+12025550123',
  pushToken: 'stand-in-device',
  pushPlatform: 'ios',
}
