import { View } from 'react-native'

/** A bar filled to `share`, from 0 to 1. The figure beside it speaks for it. */
export function Meter({
  share,
  className = '',
}: {
  share: number
  className?: string
}): React.JSX.Element {
  return (
    <View aria-hidden className={`h-2 overflow-hidden rounded-full bg-well ${className}`}>
      <View className="h-full rounded-full bg-accent" style={{ width: `${share * 100}%` }} />
    </View>
  )
}
