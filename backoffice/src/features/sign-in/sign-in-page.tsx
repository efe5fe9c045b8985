import { zodResolver } from '@hookform/resolvers/zod'
import { staffCredentialsSchema } from '@second-steep/domain/contracts/staff/account'
import { useForm } from 'react-hook-form'

import { useSignIn } from '../../api/session'
import { BrandMark } from '../../components/brand-mark'
import { Button } from '../../components/button'
import { TextField } from '../../components/fields'
import { Notice } from '../../components/notice'
import { createSubmitHandler } from '../../lib/form-submit'

export function SignInPage({
  isSessionRevoked,
}: {
  isSessionRevoked: boolean
}) {
  return (
    <main className="grid min-h-dvh w-full gap-3 p-3 md:grid-cols-2">
      <title>Sign in · Second Steep</title>
      <div className="flex flex-col items-center justify-center gap-8 rounded-feature bg-matcha p-8 text-center text-on-matcha">
        <div className="hidden rounded-full border border-matcha-fill p-7 md:block">
          <div className="rounded-full border-2 border-matcha-fill p-7">
            <BrandMark size={144} />
          </div>
        </div>
        <div>
          <p className="text-[40px] font-bold leading-tight">Second Steep</p>
          <p className="text-lg text-on-matcha-muted">Back office</p>
        </div>
      </div>
      <div className="grid place-items-center rounded-feature bg-card p-8">
        <div className="flex w-full max-w-sm flex-col gap-6">
          {isSessionRevoked && (
            <Notice tone="danger" title="You've been signed out">
              New orders can't reach this screen until someone signs in.
            </Notice>
          )}
          <SignInForm />
        </div>
      </div>
    </main>
  )
}

function SignInForm() {
  const signIn = useSignIn()
  const form = useForm({
    resolver: zodResolver(staffCredentialsSchema),
    defaultValues: { email: '', password: '' },
  })
  const { errors, isSubmitting } = form.formState

  return (
    <form
      noValidate
      onSubmit={createSubmitHandler(form, signIn.mutateAsync)}
      className="flex flex-col gap-4"
    >
      <div className="mb-2">
        <h1 className="text-2xl font-bold">Sign in</h1>
        <p className="text-sm text-muted">For the people behind the counter.</p>
      </div>
      <TextField
        label="Email"
        type="email"
        autoComplete="username"
        autoFocus
        error={errors.email?.message}
        {...form.register('email')}
      />
      <TextField
        label="Password"
        type="password"
        autoComplete="current-password"
        error={errors.password?.message}
        {...form.register('password')}
      />
      {errors.root && <Notice tone="danger">{errors.root.message}</Notice>}
      <Button type="submit" size="lg" isLoading={isSubmitting} className="mt-2">
        Sign in
      </Button>
      <p className="text-balance text-center text-[13px] text-muted">
        Forgotten your password? An owner can reset it.
      </p>
    </form>
  )
}
