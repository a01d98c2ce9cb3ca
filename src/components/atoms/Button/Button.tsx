import { Icon, type IconName } from '../Icon/Icon'
import { Text } from '../Text/Text'
import { Touch, type TouchProps } from '../Touch/Touch'

const LOOKS = {
  solid: { box: 'min-h-12 bg-accent px-5', tone: 'on-accent', size: 16 },
  outline: { box: 'min-h-11 border border-line bg-card px-4', tone: 'ink', size: 14 },
  plain: { box: 'min-h-11 px-2', tone: 'accent', size: 14 },
} as const

interface Props extends TouchProps {
  label: string
  look?: keyof typeof LOOKS
  icon?: IconName
}

export function Button({
  label,
  look = 'solid',
  icon,
  className = '',
  ...rest
}: Props): React.JSX.Element {
  const { box, tone, size } = LOOKS[look]
  return (
    <Touch
      className={`flex-row items-center justify-center gap-2 rounded-full py-1 ${box} ${className}`}
      {...rest}
    >
      {icon && <Icon name={icon} size={18} tone={tone} />}
      <Text size={size} weight="bold" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Touch>
  )
}
