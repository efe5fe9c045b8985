import { EventEmitter } from 'node:events'

import type {
  Clock,
  PushMessage,
  PushSender,
  SmsSender,
} from '../../../server/src/services/services'
import { StandInProcessor } from './processor'

/** Keeps what was sent, oldest first, and emits `message` for each. */
class MessageRecorder<Message> extends EventEmitter<{ message: [Message] }> {
  readonly messages: Message[] = []

  protected recordMessage(message: Message): void {
    this.messages.push(message)
    this.emit('message', message)
  }
}

class StandInSms
  extends MessageRecorder<{ phone: string; code: string }>
  implements SmsSender
{
  async sendCode(phone: string, code: string) {
    this.recordMessage({ phone, code })
  }
}

class StandInPush extends MessageRecorder<PushMessage> implements PushSender {
  async send(message: PushMessage) {
    this.recordMessage(message)
    return { status: 'sent' } as const
  }
}

class SettableClock implements Clock {
  #offsetMs = 0

  now(): Date {
    return new Date(Date.now() + this.#offsetMs)
  }

  /** The clock keeps running from `time`; null restores the system time. */
  setTime(time: Date | string | null): void {
    this.#offsetMs = time === null ? 0 : new Date(time).getTime() - Date.now()
  }

  advanceTime(milliseconds: number): void {
    this.#offsetMs += milliseconds
  }
}

export function createStandIns() {
  return {
    sms: new StandInSms(),
    payments: new StandInProcessor(),
    push: new StandInPush(),
    clock: new SettableClock(),
  }
}
export type StandIns = ReturnType<typeof createStandIns>
