import { MIN_PASSWORD_LENGTH } from '@second-steep/domain/contracts/staff/account'
import { useState } from 'react'
import type { UseFormRegisterReturn } from 'react-hook-form'
import { IoEyeOffOutline, IoEyeOutline } from 'react-icons/io5'

import { IconButton } from '../../components/button'
import { TextField } from '../../components/fields'

export function NewPasswordField(
  fieldProps: UseFormRegisterReturn & { error?: string },
) {
  const [isVisible, setIsVisible] = useState(false)
  return (
    <div className="flex gap-2">
      <TextField
        label="New password"
        type={isVisible ? 'text' : 'password'}
        autoComplete="new-password"
        autoCapitalize="none"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
        className="flex-1"
        {...fieldProps}
      />
      <IconButton
        variant="secondary"
        icon={isVisible ? IoEyeOffOutline : IoEyeOutline}
        label={isVisible ? 'Hide password' : 'Show password'}
        className="mt-7"
        onClick={() => setIsVisible(!isVisible)}
      />
    </div>
  )
}
