import { Children, useRef, type PropsWithChildren } from 'react'
import { Keyboard, ScrollView } from 'react-native'

import { focusedInput } from '../../atoms/Text/Text'
import { useAfterPaint } from '../../use-after-paint'

const FIELD_MARGIN_PX = 12
/** The others follow a frame later, so that the page starts to open at once. */
const FIRST_FRAME_CARDS = 2

/** A column of cards inside the page's margins. It keeps the field being typed in above the keyboard. */
export function PageScroll({ children }: PropsWithChildren): React.JSX.Element {
  const scroll = useRef<ScrollView>(null)
  const offset = useRef(0)
  const shownCards = useAfterPaint(Infinity, FIRST_FRAME_CARDS)

  // `Page` shrinks this view when the keyboard opens, which is a change of layout.
  function revealField(): void {
    if (!Keyboard.isVisible()) return
    scroll.current?.getNativeScrollRef()?.measureInWindow((_x, top, _width, height) => {
      focusedInput()?.measureInWindow((_fieldX, fieldTop, _fieldWidth, fieldHeight) => {
        const hidden = fieldTop + fieldHeight + FIELD_MARGIN_PX - (top + height)
        if (hidden > 0) scroll.current?.scrollTo({ y: offset.current + hidden })
      })
    })
  }

  return (
    <ScrollView
      ref={scroll}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="gap-3 px-4 pb-3"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
      onLayout={revealField}
    >
      {Children.toArray(children).slice(0, shownCards)}
    </ScrollView>
  )
}
