import { toast } from 'sonner'

import { getErrorMessage } from '../api/client'

export function showErrorToast(error: unknown): void {
  toast.error(getErrorMessage(error), { duration: 8000 })
}
