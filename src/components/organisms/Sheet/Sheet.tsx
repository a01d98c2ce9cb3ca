import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet'
import { useEffect, useRef, type PropsWithChildren } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useDictionary } from '../../../i18n/context'
import { MAX_CONTENT_WIDTH_PX, useColours } from '../../../theme/theme'
import { IconButton } from '../../atoms/IconButton/IconButton'
import { Text } from '../../atoms/Text/Text'
import { useOverlay } from '../use-overlay'

const MAX_HEIGHT_SHARE = 0.85

// The library's own parts announce themselves in English, as sliders.

function Backdrop(props: BottomSheetBackdropProps): React.JSX.Element {
  const t = useDictionary()
  const { scrim } = useColours()
  return (
    <BottomSheetBackdrop
      {...props}
      opacity={1}
      style={[props.style, { backgroundColor: scrim }]}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t.common.close}
      accessibilityHint=" "
    />
  )
}

function Background({ style }: BottomSheetBackgroundProps): React.JSX.Element {
  return <View style={style} className="rounded-t-sheet bg-card" />
}

function Handle(): React.JSX.Element {
  return (
    <View className="items-center pb-1 pt-2.5">
      <View className="h-1 w-10 rounded-full bg-line" />
    </View>
  )
}

interface Props extends PropsWithChildren {
  title: string
  onClose: () => void
}

/** Open for as long as it is mounted. Its content is drawn outside the navigators. */
export function Sheet({ title, onClose, children }: Props): React.JSX.Element {
  const t = useDictionary()
  const { width, height } = useWindowDimensions()
  const { bottom } = useSafeAreaInsets()
  const sheet = useRef<BottomSheetModal>(null)
  useEffect(() => sheet.current?.present(), [])
  useOverlay(onClose)

  return (
    <BottomSheetModal
      ref={sheet}
      onDismiss={onClose}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel=""
      maxDynamicContentSize={height * MAX_HEIGHT_SHARE}
      style={{ marginHorizontal: Math.max(0, width - MAX_CONTENT_WIDTH_PX) / 2 }}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
    >
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          className="px-1"
          style={{ paddingBottom: bottom + 16 }}
        >
          <View className="flex-row items-center pl-3">
            <Text role="heading" size={20} weight="bold" className="flex-1">
              {title}
            </Text>
            <IconButton icon="close" tone="quiet" label={t.common.close} onPress={onClose} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  )
}
