import { View } from 'react-native'

import { ScreenBody, type ScreenBodyProps } from './screen-body'
import { StackFrame, type StackFrameProps } from './stack-frame'

/** A pushed screen of stacked cards, with an optional sticky footer. */
export function StackScreen({
  title,
  action,
  children,
  ...bodyProps
}: StackFrameProps & ScreenBodyProps) {
  return (
    <StackFrame title={title} action={action}>
      <ScreenBody {...bodyProps}>
        <View className="grow gap-3 px-4 pb-4 pt-1">{children}</View>
      </ScreenBody>
    </StackFrame>
  )
}
