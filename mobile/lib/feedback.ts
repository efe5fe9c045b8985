import { toast } from 'burnt'
import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics'

export function playTapHaptic() {
  void impactAsync(ImpactFeedbackStyle.Light)
}

export function playSuccessHaptic() {
  void notificationAsync(NotificationFeedbackType.Success)
}

/** For a one-line confirmation that may be missed; otherwise use a Notice. */
export function showConfirmationToast(title: string) {
  toast({ title, preset: 'done', duration: 2 })
}
