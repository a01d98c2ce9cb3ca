import { View } from 'react-native'

import { Text } from '../../atoms/Text/Text'
import { Touch } from '../../atoms/Touch/Touch'

interface Props<Value extends string> {
  label: string
  options: Record<Value, string>
  value: Value | undefined
  onPick: (value: Value) => void
}

export function Segments<Value extends string>({
  label,
  options,
  value,
  onPick,
}: Props<Value>): React.JSX.Element {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-1">
      {(Object.keys(options) as Value[]).map((option) => {
        const isOn = option === value
        return (
          <Touch
            key={option}
            role="radio"
            aria-checked={isOn}
            onPress={() => onPick(option)}
            className="min-h-11 min-w-11 justify-center"
          >
            <View
              className={`items-center rounded-full border px-3 py-1.5 ${isOn ? 'border-accent bg-accent-wash' : 'border-transparent'}`}
            >
              <Text weight="medium" tone={isOn ? 'accent' : 'quiet'}>
                {options[option]}
              </Text>
            </View>
          </Touch>
        )
      })}
    </View>
  )
}
