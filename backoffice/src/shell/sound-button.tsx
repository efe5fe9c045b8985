import { IoVolumeHighOutline, IoVolumeMuteOutline } from 'react-icons/io5'

import { Button } from '../components/button'
import { useIsAudible } from './audio'
import { usePreferences } from './preferences.store'

export function SoundButton() {
  const isAudible = useIsAudible()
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
