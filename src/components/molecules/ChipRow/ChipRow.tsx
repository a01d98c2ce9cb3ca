import { ScrollView, View, type ViewProps } from 'react-native'

/** Chips on as many lines as they need. */
export function ChipRow({ className = '', ...rest }: ViewProps): React.JSX.Element {
  return <View className={`flex-row flex-wrap items-center gap-x-2 ${className}`} {...rest} />
}

/** Chips on one line, which scrolls out to the edges of the page. */
export function ChipStrip(props: ViewProps & { ref?: React.Ref<ScrollView> }): React.JSX.Element {
  return (
    <View className="-mx-4">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="items-center gap-2 px-4"
        {...props}
      />
    </View>
  )
}
