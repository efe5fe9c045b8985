import { type ComponentType, createContext, type Ref } from 'react'
import { TextInput, type TextInputProps } from 'react-native'

export type BaseInputProps = TextInputProps & { ref?: Ref<TextInput> }

/** A bottom sheet avoids the keyboard only when it supplies the input. */
export const TextInputContext = createContext<{
  Input: ComponentType<BaseInputProps>
}>({ Input: TextInput })
