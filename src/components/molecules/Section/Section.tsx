import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Card } from '../../atoms/Card/Card'
import { Icon } from '../../atoms/Icon/Icon'
import { Text } from '../../atoms/Text/Text'
import { Touch } from '../../atoms/Touch/Touch'

interface Props {
  title: string
  /** At the right of the title. */
  aside?: ReactNode
  /** Makes the title line lead somewhere. */
  onOpen?: () => void
  children?: ReactNode
}

export function Section({ title, aside, onOpen, children }: Props): React.JSX.Element {
  const heading = (
    <>
      <Text
        role={onOpen ? undefined : 'heading'}
        aria-level={onOpen ? undefined : 2}
        size={16}
        weight="bold"
        className="shrink grow"
      >
        {title}
      </Text>
      {typeof aside === 'string' ? (
        <Text size={12} tone="quiet">
          {aside}
        </Text>
      ) : (
        aside
      )}
    </>
  )
  return (
    <Card className="gap-2 p-3">
      {onOpen ? (
        <Touch onPress={onOpen} className="-m-3 min-h-12 flex-row items-center gap-2 px-3">
          {heading}
          <Icon name="next" size={18} />
        </Touch>
      ) : (
        <View className="flex-row items-center gap-2">{heading}</View>
      )}
      {children}
    </Card>
  )
}
