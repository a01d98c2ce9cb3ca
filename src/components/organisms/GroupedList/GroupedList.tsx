import { useCallback, useMemo, type ReactElement } from 'react'
import { View } from 'react-native'

import { Text, type Tone } from '../../atoms/Text/Text'
import { Cell } from '../../molecules/Cell/Cell'
import { List, type ListProps } from '../../molecules/List/List'

export interface Group<T> {
  /** Without one, the card has no heading. */
  title?: string
  tone?: Tone
  items: readonly T[]
}

/** A heading when it has no item. */
interface Line<T> {
  key: string
  group: Group<T>
  item?: T
}

interface Props<T> extends Pick<
  ListProps<T>,
  'topKey' | 'ListHeaderComponent' | 'ListEmptyComponent'
> {
  groups: readonly Group<T>[]
  renderRow: (item: T) => ReactElement
}

const keyOf = ({ key }: Line<unknown>): string => key
const kindOf = ({ item }: Line<unknown>): string => (item ? 'row' : 'heading')

/** A long list as one card for each group that has items. An item belongs to one group. */
export function GroupedList<T extends { id: string }>({
  groups,
  renderRow,
  ...rest
}: Props<T>): React.JSX.Element {
  const lines = useMemo(
    () =>
      groups.flatMap((group): Line<T>[] => {
        const rows = group.items.map((item) => ({ key: item.id, group, item }))
        return group.title && rows.length > 0 ? [{ key: group.title, group }, ...rows] : rows
      }),
    [groups],
  )

  const renderLine = useCallback(
    ({ item: { group, item }, index }: { item: Line<T>; index: number }) =>
      item ? (
        <Cell first={!group.title && item === group.items[0]} last={item === group.items.at(-1)}>
          {renderRow(item)}
        </Cell>
      ) : (
        <View className={index > 0 ? 'pt-3' : 'pt-0'}>
          <Cell first>
            <View className="flex-row items-center justify-between gap-2 px-3 py-2.5">
              <Text
                role="heading"
                aria-level={2}
                weight="bold"
                tone={group.tone}
                className="shrink"
              >
                {group.title}
              </Text>
              <Text size={12} tone="quiet" figure>
                {group.items.length}
              </Text>
            </View>
          </Cell>
        </View>
      ),
    [renderRow],
  )

  return (
    <List
      data={lines}
      keyExtractor={keyOf}
      getItemType={kindOf}
      renderItem={renderLine}
      {...rest}
    />
  )
}
