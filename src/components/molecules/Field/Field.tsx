import { View } from 'react-native'

import { Text, TextInput, type InputProps } from '../../atoms/Text/Text'
import { Note } from '../Note/Note'

interface Props extends InputProps {
  label: string
  /** "12 / 40". */
  counter?: string
  error?: string
}

export function Field({ label, counter, error, ...input }: Props): React.JSX.Element {
  const border = error ? 'border-danger focus:border-danger' : 'border-line focus:border-accent'
  return (
    <View className="gap-1.5">
      <View className="flex-row items-baseline justify-between">
        <Text weight="bold">{label}</Text>
        <Text size={12} tone="quiet" figure>
          {counter}
        </Text>
      </View>
      <TextInput
        aria-label={label}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        className={`rounded-input border bg-card px-3 py-2.5 ${border} ${input.multiline ? 'h-28' : 'min-h-11'}`}
        {...input}
      />
      {error !== undefined && <Note fault text={error} />}
    </View>
  )
}
