import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Icon, type IconName } from '../../atoms/Icon/Icon'
import { Text } from '../../atoms/Text/Text'

interface Props {
  icon: IconName
  title: string
  line: string
  /** The buttons that lead out of it. */
  children?: ReactNode
}

export function Empty({ icon, title, line, children }: Props): React.JSX.Element {
  return (
    <View className="items-center gap-2 px-2 py-8">
      <View className="mb-2 h-[84px] w-[84px] items-center justify-center rounded-full bg-well">
        <Icon name={icon} size={36} tone="accent" />
      </View>
      <Text size={16} weight="bold" className="max-w-72 text-center">
        {title}
      </Text>
      <Text tone="quiet" className="mb-2 max-w-72 text-center">
        {line}
      </Text>
      {children}
    </View>
  )
}
