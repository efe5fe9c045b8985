import { cx } from 'class-variance-authority'

import { Icon, type IconName } from './icon'
import { Tappable } from './tappable'

const BACKGROUNDS = { card: 'bg-card', fill: 'bg-fill', none: '' }

interface Props {
  icon: IconName
  label: string
  onPress(): void
  background?: keyof typeof BACKGROUNDS
  isDisabled?: boolean
}

export function RoundButton({
  icon,
  label,
  onPress,
  background = 'card',
  isDisabled = false,
}: Props) {
  return (
    <Tappable
      role="button"
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      className={cx(
        'h-11 w-11 items-center justify-center rounded-full',
        BACKGROUNDS[background],
      )}
    >
      <Icon name={icon} tone={isDisabled ? 'outline' : 'ink'} />
    </Tappable>
  )
}
