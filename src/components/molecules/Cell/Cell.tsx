import type { PropsWithChildren } from 'react'
import { View } from 'react-native'

interface Props extends PropsWithChildren {
  first?: boolean
  last?: boolean
}

/** One slice of a card that is too long to mount whole. */
export function Cell({ first, last, children }: Props): React.JSX.Element {
  const ends = `${first ? 'rounded-t-card border-t' : ''} ${last ? 'rounded-b-card' : ''}`
  return <View className={`border-x border-b border-line bg-card ${ends}`}>{children}</View>
}
