import { Children, type PropsWithChildren } from 'react'
import { View } from 'react-native'

/** Rows that run to the edges and the foot of a `Section`, each under a line. */
export function Rows({ children }: PropsWithChildren): React.JSX.Element {
  return (
    <View className="-mx-3 -mb-3">
      {Children.map(children, (row) =>
        row ? <View className="border-t border-line">{row}</View> : null,
      )}
    </View>
  )
}
