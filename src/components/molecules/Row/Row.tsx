import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Icon, type IconName } from '../../atoms/Icon/Icon'
import { Text } from '../../atoms/Text/Text'
import { Touch, type TouchProps } from '../../atoms/Touch/Touch'

interface Props extends TouchProps {
  icon?: IconName
  leading?: ReactNode
  title: ReactNode
  subtitle?: ReactNode
  /** A chevron unless given; null for nothing. */
  trailing?: ReactNode
  danger?: boolean
}

const CHEVRON = <Icon name="next" size={18} tone="idle" />

/** A line of a card or a sheet that leads somewhere or does something. */
export function Row({
  icon,
  leading,
  title,
  subtitle,
  trailing = CHEVRON,
  danger,
  className = '',
  ...rest
}: Props): React.JSX.Element {
  return (
    <Touch className={`min-h-14 flex-row items-center gap-3 px-3 py-2 ${className}`} {...rest}>
      {icon ? <Icon name={icon} tone={danger ? 'danger' : 'quiet'} /> : leading}
      <View className="flex-1 gap-0.5">
        {typeof title === 'string' ? (
          <Text weight="bold" tone={danger ? 'danger' : 'ink'}>
            {title}
          </Text>
        ) : (
          title
        )}
        {typeof subtitle === 'string' ? (
          <Text size={12} tone="quiet">
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </View>
      {trailing}
    </Touch>
  )
}
