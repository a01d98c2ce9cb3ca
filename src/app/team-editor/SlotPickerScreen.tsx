import { useCallback, useEffect, useMemo, useState } from 'react'
import { AccessibilityInfo, View } from 'react-native'

import { Tag } from '../../components/atoms/Tag/Tag'
import { Note } from '../../components/molecules/Note/Note'
import { GroupedList } from '../../components/organisms/GroupedList/GroupedList'
import { Page } from '../../components/templates/Page/Page'
import { NoMatch } from '../../features/queries/NoMatch'
import { SearchBox } from '../../features/queries/SearchBox'
import { SearchLinks } from '../../features/queries/SearchLinks'
import { SearchStatus } from '../../features/queries/SearchStatus'
import { useSearch } from '../../features/queries/use-search'
import { PowerRow } from '../../features/roster/PowerRow'
import { useDocument, useStores, whole } from '../../features/stores/context'
import { useDictionary, useLanguage } from '../../i18n/context'
import { sortByPower } from '../../lib/counters'
import { opponentName } from '../../lib/opponent'
import { settle } from '../../search/input'
import { print } from '../../search/syntax/print'
import type { Creature } from '../../types/creature'
import type { StackProps } from '../../types/routes'

export function SlotPickerScreen({
  route,
  navigation,
}: StackProps<'SlotPicker'>): React.JSX.Element {
  const t = useDictionary()
  const language = useLanguage()
  const { picking, queries } = useStores()
  const { slot, slots, opponent } = route.params
  const caught = useDocument('caught', whole)
  const search = useSearch('picker')
  const { creatures, query, sortedBy } = search
  const swapQuery = query.withSwaps ? query : undefined
  const [refused, setRefused] = useState<Creature>()

  // A typed name or a `sort:` says what the player wants first. Otherwise it is the strongest.
  const foe = sortedBy && !query.sort ? opponent : null
  const groups = useMemo(
    () => [
      foe
        ? {
            title: t.teams.against(opponentName(foe, language)),
            items: sortByPower(creatures, caught, foe.type),
          }
        : { items: creatures },
    ],
    [caught, creatures, foe, language, t],
  )

  const pick = useCallback(
    (creature: Creature) => {
      if (slots.includes(creature.id) && slots[slot] !== creature.id) {
        AccessibilityInfo.announceForAccessibility(t.teams.alreadyIn)
        return setRefused(creature)
      }
      picking.getState().onCreature?.(creature.id)
      navigation.goBack()
    },
    [navigation, picking, slot, slots, t],
  )

  // The filters serve the next slot too, but a name does not.
  useEffect(
    () => () => queries.setState(({ picker }) => ({ picker: { ...settle(picker), text: '' } })),
    [queries],
  )

  const renderRow = useCallback(
    (creature: Creature) => (
      <PowerRow creature={creature} opponent={opponent} swapQuery={swapQuery} onOpen={pick}>
        {slots.includes(creature.id) && (
          <View className="flex-row">
            {creature === refused ? (
              <Note fault text={t.teams.alreadyIn} className="shrink" />
            ) : (
              <Tag label={t.teams.inSlot(slots.indexOf(creature.id) + 1)} />
            )}
          </View>
        )}
      </PowerRow>
    ),
    [opponent, pick, refused, slots, swapQuery, t],
  )

  return (
    <Page
      title={t.teams.slot(slot + 1)}
      onBack={() => navigation.goBack()}
      actions={<SearchLinks scope="picker" />}
    >
      <SearchBox scope="picker" />
      <SearchStatus search={search} />
      <GroupedList
        groups={groups}
        renderRow={renderRow}
        topKey={print(query)}
        ListEmptyComponent={<NoMatch {...search} />}
      />
    </Page>
  )
}
