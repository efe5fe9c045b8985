import {
  type RefObject,
  type SubmitEvent,
  useEffect,
  useRef,
  useState,
} from 'react'
import { IoBarcodeOutline } from 'react-icons/io5'

import { Button } from '../../components/button'

const LABEL = 'Scan, or type a member code or phone'

interface ScanFormProps {
  onSubmit: (text: string, options: { onSuccess: () => void }) => void
}

/** A scanner acts as a keyboard; this directs its digits to `inputRef`. */
function useScannerFocus(inputRef: RefObject<HTMLInputElement | null>) {
  useEffect(() => {
    function handleKeyDown({ key }: KeyboardEvent) {
      const isEditing = document.activeElement?.closest('input, [role=dialog]')
      if (isEditing || !/^\d$/.test(key)) return
      inputRef.current?.focus()
      inputRef.current?.select()
    }
    document.addEventListener('keydown', handleKeyDown)
    return () => document.removeEventListener('keydown', handleKeyDown)
  }, [inputRef])
}

export function ScanForm({ onSubmit }: ScanFormProps) {
  const inputRef = useRef<HTMLInputElement>(null)
  const [text, setText] = useState('')
  useScannerFocus(inputRef)

  function handleSubmit(event: SubmitEvent) {
    event.preventDefault()
    // The next scan replaces the selection, even when this lookup fails.
    inputRef.current?.select()
    if (!text.trim()) return
    onSubmit(text, {
      onSuccess: () =>
        setText((currentText) => (currentText === text ? '' : currentText)),
    })
  }

  return (
    <form
      role="search"
      onSubmit={handleSubmit}
      className="relative flex items-center"
    >
      <IoBarcodeOutline
        aria-hidden
        size={26}
        className="pointer-events-none absolute left-5 text-accent-ink"
      />
      <input
        ref={inputRef}
        autoFocus
        autoComplete="off"
        inputMode="tel"
        aria-label={LABEL}
        placeholder={LABEL}
        value={text}
        onChange={(event) => setText(event.target.value)}
        className="h-16 w-full rounded-card bg-card pl-16 pr-28 text-lg placeholder:text-muted focus-visible:outline-offset-0"
      />
      <div className="absolute right-2.5">
        <Button type="submit">Find</Button>
      </div>
    </form>
  )
}
