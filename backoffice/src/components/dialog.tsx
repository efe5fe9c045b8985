import * as RadixDialog from '@radix-ui/react-dialog'
import { cx } from 'class-variance-authority'
import { type ReactNode, useRef, useState } from 'react'
import { IoClose } from 'react-icons/io5'

import { IconButton } from './button'

const MAX_WIDTHS = { sm: 'max-w-md', md: 'max-w-xl', lg: 'max-w-4xl' }

export interface DialogProps {
  title: string
  description?: string
  size?: keyof typeof MAX_WIDTHS
  /** Stays visible while the body scrolls. */
  footer?: ReactNode
  /** When false, opening focuses the dialog and not its first control. */
  shouldFocusControl?: boolean
  onClose: () => void
  children?: ReactNode
}

/** Open while mounted, so its state resets each time it is shown. */
export function Dialog({
  title,
  description,
  size = 'md',
  footer,
  shouldFocusControl = true,
  onClose,
  children,
}: DialogProps) {
  // Radix restores focus only to its own Trigger, which is not used here.
  const [opener] = useState(() => document.activeElement)
  const restoreFocus = () => opener instanceof HTMLElement && opener.focus()
  const contentRef = useRef<HTMLDivElement>(null)

  function focusContent(event: Event) {
    event.preventDefault()
    contentRef.current?.focus()
  }

  return (
    <RadixDialog.Root open onOpenChange={onClose}>
      <RadixDialog.Portal>
        <RadixDialog.Overlay className="fixed inset-0 z-40 flex items-center justify-center bg-scrim p-4">
          <RadixDialog.Content
            ref={contentRef}
            onOpenAutoFocus={shouldFocusControl ? undefined : focusContent}
            onCloseAutoFocus={restoreFocus}
            className={cx(
              'relative flex max-h-full w-full flex-col rounded-feature border border-line bg-card focus-visible:outline-none',
              MAX_WIDTHS[size],
            )}
          >
            <div className="break-words pb-4 pl-6 pr-16 pt-6">
              <RadixDialog.Title className="text-xl font-bold">
                {title}
              </RadixDialog.Title>
              <RadixDialog.Description className="mt-1 text-sm text-muted empty:hidden">
                {description}
              </RadixDialog.Description>
            </div>
            {children && (
              <div className="relative min-h-0 overflow-y-auto px-6 pb-6 pt-1">
                {children}
              </div>
            )}
            {footer && (
              <div
                className={cx(
                  'flex flex-wrap items-center justify-end gap-3 px-6 py-4',
                  children ? 'border-t border-line' : 'pb-6',
                )}
              >
                {footer}
              </div>
            )}
            <div className="absolute right-4 top-4">
              <IconButton icon={IoClose} label="Close" onClick={onClose} />
            </div>
          </RadixDialog.Content>
        </RadixDialog.Overlay>
      </RadixDialog.Portal>
    </RadixDialog.Root>
  )
}
