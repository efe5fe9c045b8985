import { Toaster } from 'sonner'

export function Toasts() {
  return (
    <Toaster
      position="bottom-center"
      toastOptions={{
        unstyled: true,
        className:
          'flex w-full items-center gap-3 rounded-card bg-ink px-4 py-3.5 font-sans text-sm font-medium text-page',
      }}
    />
  )
}
