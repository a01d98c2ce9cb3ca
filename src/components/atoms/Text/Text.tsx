import {
  Text as NativeText,
  StyleSheet,
  TextInput as NativeTextInput,
  type TextInputProps,
  type TextProps,
} from 'react-native'

import { MAX_TEXT_SCALE, useColours } from '../../../theme/theme'

const SIZES = {
  12: 'text-12',
  14: 'text-14',
  16: 'text-16',
  20: 'text-20',
  26: 'text-26',
  32: 'text-32',
}
const WEIGHTS = { regular: 'font-400', medium: 'font-600', bold: 'font-700' }
const TONES = {
  ink: 'text-ink',
  quiet: 'text-quiet',
  accent: 'text-accent',
  good: 'text-good',
  danger: 'text-danger',
  page: 'text-page',
  'on-accent': 'text-on-accent',
  'on-type': 'text-on-type',
}

export type Tone = keyof typeof TONES

const styles = StyleSheet.create({ figure: { fontVariant: ['tabular-nums'] } })

interface Props extends Omit<TextProps, 'style'> {
  size?: keyof typeof SIZES
  weight?: keyof typeof WEIGHTS
  tone?: Tone
  /** Digits of equal width. */
  figure?: boolean
}

export function Text({
  size = 14,
  weight = 'regular',
  tone = 'ink',
  figure,
  className = '',
  ...rest
}: Props): React.JSX.Element {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      className={`${SIZES[size]} ${WEIGHTS[weight]} ${TONES[tone]} ${className}`}
      style={figure && styles.figure}
      {...rest}
    />
  )
}

export type TextInputRef = NativeTextInput

export interface InputProps extends TextInputProps {
  ref?: React.Ref<TextInputRef>
  weight?: keyof typeof WEIGHTS
}

export function TextInput({
  weight = 'regular',
  className = '',
  ...rest
}: InputProps): React.JSX.Element {
  const colours = useColours()
  return (
    <NativeTextInput
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      placeholderTextColor={colours.quiet}
      cursorColor={colours.accent}
      // No line height: on iOS it pushes the text of a one-line field off centre.
      className={`min-w-0 text-[16px] text-ink web:outline-none ${WEIGHTS[weight]} ${className}`}
      {...rest}
    />
  )
}

export function focusedInput(): Pick<NativeTextInput, 'measureInWindow'> | null {
  return NativeTextInput.State.currentlyFocusedInput()
}
