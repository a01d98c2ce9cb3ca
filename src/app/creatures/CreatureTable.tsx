import { memo, useCallback } from 'react'

import { Cell } from '../../components/molecules/Cell/Cell'
import { List } from '../../components/molecules/List/List'
import type { LiveSearch } from '../../features/queries/use-search'
import { useOpen } from '../../features/routes/use-open'
import { useStores } from '../../features/stores/context'
import { useLanguage } from '../../i18n/context'
import { otherNameFound } from '../../search/names/creature-names'
import { isPhrase } from '../../search/query'
import { print } from '../../search/syntax/print'
import { useIsCompact } from '../../theme/theme'
import type { Creature } from '../../types/creature'
import { CreatureRow } from './CreatureRow'
import { EmptyTable } from './EmptyTable'
import { TableHeader } from './TableHeader'

const idOf = ({ id }: Creature): string => id

export const CreatureTable = memo(function CreatureTable({ search }: { search: LiveSearch }) {
  const language = useLanguage()
  const open = useOpen()
  const { history, queries } = useStores()
  const compact = useIsCompact()
  const { creatures, query, sortedBy } = search
  const swapQuery = query.withSwaps ? query : undefined
  const words = query.terms.find(isPhrase)?.text
  const last = creatures.at(-1)

  const openCreature = useCallback(
    (creature: Creature) => {
      history.remember(queries.getState().creatures)
      open.creature(creature)
    },
    [history, open, queries],
  )
  const renderRow = useCallback(
    ({ item }: { item: Creature }) => (
      <Cell last={item === last}>
        <CreatureRow
          creature={item}
          compact={compact}
          swapQuery={swapQuery}
          foundAs={words && otherNameFound(item, words, language)}
          onOpen={openCreature}
        />
      </Cell>
    ),
    [compact, language, last, openCreature, swapQuery, words],
  )

  return (
    <>
      {creatures.length > 0 && <TableHeader sort={sortedBy} compact={compact} />}
      <List
        rendersOnMount
        data={creatures}
        keyExtractor={idOf}
        renderItem={renderRow}
        topKey={print({ ...query, sort: sortedBy })}
        ListEmptyComponent={<EmptyTable search={search} />}
      />
    </>
  )
})
