import { View } from 'react-native'

import { Text } from '../../atoms/Text/Text'
import { Touch } from '../../atoms/Touch/Touch'

interface Props {
  label: string
  value: boolean
  onChange: (value: boolean) => void
  /** Takes the whole line, with the label first. */
  wide?: boolean
}

export function Switch({ label, value, onChange, wide }: Props): React.JSX.Element {
  return (
    <Touch
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      className={`min-h-11 shrink items-center gap-2 ${wide ? 'flex-row-reverse justify-between' : 'flex-row'}`}
    >
      <View
        className={`w-11 rounded-full p-0.5 ${value ? 'items-end bg-accent' : 'items-start bg-idle'}`}
      >
        <View className="h-[22px] w-[22px] rounded-full bg-knob" />
      </View>
      <Text size={wide ? 16 : 14} weight="bold" className="shrink">
        {label}
      </Text>
    </Touch>
  )
}
