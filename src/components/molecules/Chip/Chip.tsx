import { View } from 'react-native'

import type { TypeId } from '../../../types/game'
import { Icon, type IconName } from '../../atoms/Icon/Icon'
import { Text } from '../../atoms/Text/Text'
import { Touch, type TouchProps } from '../../atoms/Touch/Touch'
import { TypeDisc } from '../../atoms/TypeDisc/TypeDisc'

export interface ChipProps extends TouchProps {
  label: string
  selected?: boolean
  /** Tapping it would bring no creature. */
  faded?: boolean
  /** A count or a short note after the label. */
  detail?: number | string
  type?: TypeId
  icon?: IconName
  endIcon?: IconName
  /** Fills a grid cell. */
  cell?: boolean
}

/** A capsule inside a 44-point target. As a checkbox or a radio it reports `selected`. */
export function Chip({
  label,
  selected = false,
  faded,
  detail,
  type,
  icon,
  endIcon,
  cell,
  role = 'button',
  className = '',
  ...rest
}: ChipProps): React.JSX.Element {
  const tone = selected ? 'accent' : faded ? 'quiet' : 'ink'
  const look = selected
    ? 'border-accent bg-accent-wash'
    : faded
      ? 'border-well'
      : 'border-line bg-card'
  const spacing = cell
    ? 'min-h-[38px] gap-1 pl-1 pr-1.5'
    : `min-h-[34px] gap-1.5 pr-3 ${type ? 'pl-1.5' : 'pl-3'}`
  return (
    <Touch
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      className={`min-h-11 min-w-11 max-w-full justify-center py-0.5 ${className}`}
      {...rest}
    >
      <View className={`flex-row items-center rounded-sheet border py-1 ${look} ${spacing}`}>
        {type && (
          <View className={faded && !selected ? 'opacity-40' : ''}>
            <TypeDisc type={type} />
          </View>
        )}
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <Text
          size={cell ? 12 : 14}
          weight={tone === 'quiet' ? 'regular' : 'medium'}
          tone={tone}
          className={cell ? 'grow' : 'shrink'}
        >
          {label}
        </Text>
        {detail !== undefined && (
          <Text size={12} tone={selected ? 'accent' : 'quiet'}>
            {detail}
          </Text>
        )}
        {endIcon && <Icon name={endIcon} size={14} tone={tone} />}
      </View>
    </Touch>
  )
}
