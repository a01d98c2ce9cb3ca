import type { PropsWithChildren, ReactNode } from 'react'
import { KeyboardAvoidingView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useDictionary } from '../../../i18n/context'
import { MAX_CONTENT_WIDTH_PX } from '../../../theme/theme'
import { IconButton } from '../../atoms/IconButton/IconButton'
import { Text } from '../../atoms/Text/Text'

interface Props extends PropsWithChildren {
  title?: string
  /** Absent on a tab, where the tab bar takes the foot of the screen. */
  onBack?: () => void
  /** At the right of the title. */
  actions?: ReactNode
  /** Stays in view under the content. */
  footer?: ReactNode
}

/** A screen's frame: clear of the system bars and the keyboard, and centred on a tablet. */
export function Page({ title, onBack, actions, footer, children }: Props): React.JSX.Element {
  const t = useDictionary()
  const { top, bottom, left, right } = useSafeAreaInsets()
  return (
    // Android draws edge to edge too, so there the keyboard does not resize the window either.
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <View
        className="w-full flex-1 self-center"
        style={{
          maxWidth: MAX_CONTENT_WIDTH_PX,
          paddingTop: top,
          paddingBottom: onBack ? bottom : 0,
          paddingLeft: left,
          paddingRight: right,
        }}
      >
        <View
          className={`min-h-[60px] flex-row items-center py-2 pr-2 ${onBack ? 'pl-1' : 'pl-4'}`}
        >
          {onBack && <IconButton icon="back" label={t.common.back} onPress={onBack} />}
          <View className="flex-1">
            {title !== undefined && (
              <Text role="heading" size={onBack ? 20 : 26} weight="bold">
                {title}
              </Text>
            )}
          </View>
          {actions}
        </View>
        <View className="flex-1">{children}</View>
        {footer ? <View className={`px-4 pt-2 ${onBack ? 'pb-4' : 'pb-0'}`}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  )
}
