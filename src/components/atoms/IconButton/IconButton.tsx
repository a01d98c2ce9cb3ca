import type { ColourRole } from '../../../theme/theme'
import { Icon, type IconName } from '../Icon/Icon'
import { Touch, type TouchProps } from '../Touch/Touch'

interface Props extends TouchProps {
  icon: IconName
  label: string
  tone?: ColourRole
  filled?: boolean
  size?: number
}

export function IconButton({
  icon,
  label,
  tone,
  filled,
  size = 22,
  className = '',
  ...rest
}: Props): React.JSX.Element {
  return (
    <Touch
      aria-label={label}
      className={`h-11 w-11 items-center justify-center ${className}`}
      {...rest}
    >
      <Icon name={icon} size={size} tone={tone} filled={filled} />
    </Touch>
  )
}
