import type { PropsWithChildren } from 'react'
import { Pressable, ScrollView, View } from 'react-native'

import { Text } from '../../atoms/Text/Text'
import { useOverlay } from '../use-overlay'

interface Props extends PropsWithChildren {
  title: string
  message: string
  onClose: () => void
}

/** Drawn in the app's own tree, because a native Modal would cover toasts. Its children are its buttons. */
export function Dialog({ title, message, onClose, children }: Props): React.JSX.Element {
  useOverlay(onClose)
  return (
    <View
      role="alertdialog"
      aria-modal
      aria-label={title}
      className="absolute inset-0 items-center justify-center bg-scrim px-6 py-16"
    >
      <Pressable aria-hidden tabIndex={-1} className="absolute inset-0" onPress={onClose} />
      <View className="w-full max-w-96 shrink gap-4 rounded-sheet border border-line bg-card p-5">
        <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-2">
          <Text role="heading" size={20} weight="bold">
            {title}
          </Text>
          <Text tone="quiet">{message}</Text>
        </ScrollView>
        <View className="gap-2">{children}</View>
      </View>
    </View>
  )
}
