import { zodResolver } from '@hookform/resolvers/zod'
import { memberNameSchema } from '@second-steep/domain/contracts/user'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import * as z from 'zod'

import { toApiProblem } from '@/api/problem'
import { DiscardGuard } from '@/components/navigation/discard-guard'
import { ControlledField } from '@/components/ui/controlled-field'
import { PillButton } from '@/components/ui/pill-button'
import { useUpdateMember } from '@/hooks/member/use-member'

const nameFormSchema = z.object({ name: memberNameSchema })

interface Props {
  currentName: string | null
  onClose(): void
}

export function NameForm({ currentName, onClose }: Props) {
  const { t } = useTranslation(['profile', 'common'])
  const update = useUpdateMember()
  const form = useForm({
    resolver: zodResolver(nameFormSchema),
    defaultValues: { name: currentName ?? '' },
  })

  const saveName = form.handleSubmit((values) =>
    update.mutate(values, {
      onSuccess: onClose,
      onError: (error) =>
        form.setError('name', { message: toApiProblem(error).message }),
    }),
  )

  return (
    <View className="gap-3 py-1">
      <ControlledField
        control={form.control}
        name="name"
        label={t('details.name')}
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="done"
        onSubmitEditing={() => saveName()}
      />
      <View className="flex-row gap-2">
        <PillButton
          size="small"
          variant="secondary"
          label={t('common:cancel')}
          onPress={onClose}
          className="flex-1"
        />
        <PillButton
          size="small"
          label={t('details.save')}
          isBusy={update.isPending}
          onPress={saveName}
          className="flex-1"
        />
      </View>
      <DiscardGuard
        title={t('details.discardTitle')}
        hasUnsavedInput={form.formState.isDirty}
      />
    </View>
  )
}
