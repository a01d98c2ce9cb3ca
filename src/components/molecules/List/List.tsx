import {
  FlashList,
  useFlashListContext,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list'
import { useLayoutEffect, useMemo, useRef } from 'react'
import { Keyboard, View, type ViewProps } from 'react-native'

import { useAfterPaint } from '../../use-after-paint'

const CONTENT_STYLE = { paddingHorizontal: 16, paddingBottom: 12 }
// Rows are replaced, never prepended, so following one would land in the middle of a new result.
const FOLLOW_NO_ROW = { disabled: true }
const DRAW_DISTANCE_PX = 120

/** A row's layout event can arrive after the list has shrunk past it, and FlashList would throw on it. */
function RowHolder({ index, onLayout, ...rest }: ViewProps & { index: number }): React.JSX.Element {
  const list = useFlashListContext()
  return (
    <View {...rest} onLayout={(event) => list?.getRef()?.getLayout(index) && onLayout?.(event)} />
  )
}

export interface ListProps<T> extends FlashListProps<T> {
  /** The list returns to its top when this changes, and keeps its place otherwise. */
  topKey?: string
  /** Renders the initial `data` in the first frame, instead of one frame later. */
  rendersOnMount?: boolean
}

export function List<T>({
  topKey,
  rendersOnMount = false,
  data,
  renderItem,
  ListEmptyComponent,
  ...rest
}: ListProps<T>): React.JSX.Element {
  const latestRows = useMemo(() => ({ data, renderItem }), [data, renderItem])
  const rows = useAfterPaint(latestRows, rendersOnMount ? latestRows : { data: [], renderItem })
  const list = useRef<FlashListRef<T>>(null)
  useLayoutEffect(() => {
    if (list.current?.getAbsoluteLastScrollOffset())
      list.current.scrollToOffset({ offset: 0, animated: false })
  }, [topKey])

  return (
    <FlashList
      ref={list}
      {...rows}
      ListEmptyComponent={data?.length ? null : ListEmptyComponent}
      CellRendererComponent={RowHolder}
      contentContainerStyle={CONTENT_STYLE}
      drawDistance={DRAW_DISTANCE_PX}
      maintainVisibleContentPosition={FOLLOW_NO_ROW}
      keyboardShouldPersistTaps="handled"
      // Only a finger closes the keyboard: the list also scrolls by itself while the player types.
      onScrollBeginDrag={() => Keyboard.dismiss()}
      {...rest}
    />
  )
}
