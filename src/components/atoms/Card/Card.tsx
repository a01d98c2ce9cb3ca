import { View, type ViewProps } from 'react-native'

export function Card({
  selected,
  className = '',
  ...rest
}: ViewProps & { selected?: boolean }): React.JSX.Element {
  const look = selected ? 'border-accent bg-accent-wash' : 'border-line bg-card'
  return <View className={`overflow-hidden rounded-card border ${look} ${className}`} {...rest} />
}
