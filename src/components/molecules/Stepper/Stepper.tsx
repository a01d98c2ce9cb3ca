import clamp from 'lodash/clamp'
import { useState } from 'react'
import { View } from 'react-native'

import { useDictionary } from '../../../i18n/context'
import { IconButton } from '../../atoms/IconButton/IconButton'
import { TextInput } from '../../atoms/Text/Text'

interface Props {
  label: string
  value: number
  min: number
  max: number
  step?: number
  onChange: (value: number) => void
}

/** A whole number, typed or stepped. Each keystroke reports a clamped value; emptying it restores the old one. */
export function Stepper({ label, value, min, max, step = 1, onChange }: Props): React.JSX.Element {
  const t = useDictionary()
  const [typing, setTyping] = useState<{ text: string; before: number } | null>(null)

  function type(text: string): void {
    const before = typing?.before ?? value
    const digits = /^\s*-?\d+/.exec(text)?.[0] ?? ''
    setTyping({ before, text: Number(digits) > max ? String(max) : digits })
    onChange(digits ? clamp(Number(digits), min, max) : before)
  }

  function stepTo(next: number): void {
    setTyping(null)
    onChange(clamp(next, min, max))
  }

  return (
    <View className="shrink flex-row items-center rounded-full border border-line bg-card">
      <IconButton
        icon="subtract"
        size={18}
        label={t.common.decrease(label)}
        disabled={value <= min}
        onPress={() => stepTo((Math.ceil(value / step) - 1) * step)}
      />
      <TextInput
        aria-label={label}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        weight="bold"
        className="h-11 w-11 shrink p-0"
        style={{ textAlign: 'center' }}
        value={typing?.text ?? String(value)}
        onChangeText={type}
        onBlur={() => setTyping(null)}
      />
      <IconButton
        icon="add"
        size={18}
        label={t.common.increase(label)}
        disabled={value >= max}
        onPress={() => stepTo((Math.floor(value / step) + 1) * step)}
      />
    </View>
  )
}
