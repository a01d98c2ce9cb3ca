import { memo } from 'react'
import { View } from 'react-native'

import { Icon } from '../../components/atoms/Icon/Icon'
import { Text } from '../../components/atoms/Text/Text'
import { Touch } from '../../components/atoms/Touch/Touch'
import { Cell } from '../../components/molecules/Cell/Cell'
import { useStores } from '../../features/stores/context'
import { useDictionary, useLanguage } from '../../i18n/context'
import { nextSort } from '../../search/edit'
import { SORT_LABELS } from '../../search/filters/settings'
import { editInput, readInput } from '../../search/input'
import type { ListSort, SortColumn } from '../../types/player'
import { COLUMNS, FIXED_COLUMN_TEXT_SCALE } from './columns'

const CENTRED = 'justify-center'
const CELLS: Record<SortColumn, string> = {
  no: `pl-3 ${COLUMNS.no}`,
  name: 'min-w-11',
  skill: 'flex-1',
  type: `${CENTRED} ${COLUMNS.type}`,
  atk: `${CENTRED} ${COLUMNS.atk}`,
  favourite: `${CENTRED} w-11`,
  caught: `${CENTRED} w-11`,
}
const COMPACT_CELLS = { ...CELLS, no: 'grow pl-3', name: 'grow', skill: 'grow' }
const ORDER = Object.keys(CELLS) as SortColumn[]

interface Props {
  /** Null while names are ranked by fit. */
  sort: ListSort | null
  compact: boolean
}

export const TableHeader = memo(function TableHeader({ sort, compact }: Props) {
  const t = useDictionary()
  const language = useLanguage()
  const { documents, queries } = useStores()

  function sortBy(column: SortColumn): void {
    const listSort = nextSort(sort, column)
    documents.settings.update((settings) => ({ ...settings, listSort }))
    queries.setState(({ creatures }) => ({
      byFit: false,
      creatures: readInput(creatures).query.sort
        ? editInput(creatures, (query) => ({ ...query, sort: null }))
        : creatures,
    }))
  }

  return (
    <View className="px-4">
      <Cell first>
        <View className="flex-row">
          {ORDER.map((column) => {
            const active = sort?.column === column ? sort : undefined
            const tone = active ? 'accent' : 'quiet'
            return (
              <Touch
                key={column}
                aria-label={t.creatures.sortBy(SORT_LABELS[column][language], active?.desc)}
                className={`h-11 flex-row items-center ${(compact ? COMPACT_CELLS : CELLS)[column]}`}
                onPress={() => sortBy(column)}
              >
                <View className="items-center">
                  {column === 'favourite' || column === 'caught' ? (
                    <Icon name={column === 'caught' ? column : 'star'} size={16} tone={tone} />
                  ) : (
                    <Text
                      size={12}
                      weight="medium"
                      tone={tone}
                      maxFontSizeMultiplier={FIXED_COLUMN_TEXT_SCALE}
                    >
                      {t.creatures.columns[column]}
                    </Text>
                  )}
                  {active && (
                    <View className="absolute -bottom-3">
                      <Icon name={active.desc ? 'down' : 'up'} size={12} tone={tone} />
                    </View>
                  )}
                </View>
              </Touch>
            )
          })}
        </View>
      </Cell>
    </View>
  )
})
