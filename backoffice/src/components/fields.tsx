import { cx } from 'class-variance-authority'
import { type ComponentProps, type ReactNode, useId } from 'react'
import { IoChevronDown } from 'react-icons/io5'

// 16 px text keeps iPadOS from zooming the page when a control takes focus.
const CONTROL_CLASSES =
  'block min-h-12 w-full rounded-input border border-outline bg-card px-3.5 text-base text-ink placeholder:text-muted focus-visible:outline-offset-[-1px] disabled:opacity-50 aria-[invalid=true]:border-danger aria-[invalid=true]:outline-danger'

const ADORNMENT_CLASSES =
  'pointer-events-none absolute top-1/2 -translate-y-1/2 text-muted'

interface FieldProps {
  label: string
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean
  hint?: string
  error?: string
  className?: string
}

interface ControlProps {
  id: string
  'aria-invalid': boolean
  'aria-describedby': string | undefined
}

function Field({
  label,
  isLabelHidden,
  hint,
  error,
  className,
  children,
}: FieldProps & { children: (controlProps: ControlProps) => ReactNode }) {
  const id = useId()
  const messageId = `${id}-message`
  return (
    <div className={cx('relative min-w-0', className)}>
      <label
        htmlFor={id}
        className={
          isLabelHidden ? 'sr-only' : 'mb-1.5 block text-sm font-semibold'
        }
      >
        {label}
      </label>
      <div className="relative">
        {children({
          id,
          'aria-invalid': Boolean(error),
          'aria-describedby': error || hint ? messageId : undefined,
        })}
      </div>
      <FieldMessage id={messageId} hint={hint} error={error} />
    </div>
  )
}

export function FieldMessage({
  id,
  hint,
  error,
}: Pick<FieldProps, 'hint' | 'error'> & { id?: string }) {
  if (!error && !hint) return null
  return (
    <p
      id={id}
      role={error ? 'alert' : undefined}
      className={cx('mt-1.5 text-[13px]', error ? 'text-danger' : 'text-muted')}
    >
      {error || hint}
    </p>
  )
}

function splitFieldProps<Props extends FieldProps>(props: Props) {
  const { label, isLabelHidden, hint, error, className, ...rest } = props
  return [{ label, isLabelHidden, hint, error, className }, rest] as const
}

export function TextField({
  prefix,
  suffix,
  ...props
}: FieldProps & ComponentProps<'input'> & { suffix?: string }) {
  const [fieldProps, inputProps] = splitFieldProps(props)
  return (
    <Field {...fieldProps}>
      {(controlProps) => (
        <>
          {prefix && (
            <span className={cx(ADORNMENT_CLASSES, 'left-3.5')}>{prefix}</span>
          )}
          <input
            autoComplete="off"
            className={cx(CONTROL_CLASSES, prefix && 'pl-8', suffix && 'pr-14')}
            {...controlProps}
            {...inputProps}
          />
          {suffix && (
            <span className={cx(ADORNMENT_CLASSES, 'right-3.5')}>{suffix}</span>
          )}
        </>
      )}
    </Field>
  )
}

export function TextAreaField(props: FieldProps & ComponentProps<'textarea'>) {
  const [fieldProps, textAreaProps] = splitFieldProps(props)
  return (
    <Field {...fieldProps}>
      {(controlProps) => (
        <textarea
          rows={3}
          className={cx(CONTROL_CLASSES, 'resize-none py-3')}
          {...controlProps}
          {...textAreaProps}
        />
      )}
    </Field>
  )
}

export function SelectField(props: FieldProps & ComponentProps<'select'>) {
  const [fieldProps, selectProps] = splitFieldProps(props)
  return (
    <Field {...fieldProps}>
      {(controlProps) => (
        <>
          <select
            className={cx(CONTROL_CLASSES, 'appearance-none truncate pr-10')}
            {...controlProps}
            {...selectProps}
          />
          <IoChevronDown
            aria-hidden
            className={cx(ADORNMENT_CLASSES, 'right-3.5')}
          />
        </>
      )}
    </Field>
  )
}
