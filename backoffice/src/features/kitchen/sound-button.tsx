import { IoVolumeHighOutline, IoVolumeMuteOutline } from 'react-icons/io5'

import { Button } from '../../components/button'
import { useIsAudioBlocked } from '../../shell/chime'
import { usePreferences } from '../../shell/preferences.store'

export function SoundButton() {
  const isSoundOn = usePreferences((preferences) => preferences.isSoundOn)
  const isAudioBlocked = useIsAudioBlocked()
  const isAudible = isSoundOn && !isAudioBlocked

  return (
    <Button
      variant={isAudible ? 'surface' : 'danger'}
      icon={isAudible ? IoVolumeHighOutline : IoVolumeMuteOutline}
      onClick={() => usePreferences.setState({ isSoundOn: !isAudible })}
    >
      {isAudible ? 'Mute chime' : 'Turn on chime'}
    </Button>
  )
}
