import { memo, useCallback, useMemo } from 'react'
import { View } from 'react-native'

import { Button } from '../../components/atoms/Button/Button'
import { GroupedList, type Group } from '../../components/organisms/GroupedList/GroupedList'
import { useAfterPaint } from '../../components/use-after-paint'
import { PowerRow } from '../../features/roster/PowerRow'
import { useOpen } from '../../features/routes/use-open'
import { OpponentTeams } from '../../features/teams/OpponentTeams'
import { useDictionary } from '../../i18n/context'
import { slotsFromTop } from '../../lib/team'
import type { Creature } from '../../types/creature'
import { FinderControls } from './FinderControls'
import { MegaStrip } from './MegaStrip'
import { NoCounter } from './NoCounter'
import { OpponentCard, type OpponentProps } from './OpponentCard'
import { useCounters } from './use-counters'

export const Counters = memo(function Counters(props: OpponentProps) {
  const t = useDictionary()
  const open = useOpen()
  const { opponent } = props
  const search = useCounters(opponent.type)
  const stripOpponent = useAfterPaint(opponent, opponent)
  const swapQuery = search.query.withSwaps ? search.query : undefined

  const groups = useMemo(
    () =>
      search.groups.map(({ multiplier, creatures }): Group<Creature> => ({
        title: t.finder.groups[multiplier],
        tone: multiplier === 2 ? 'good' : 'ink',
        items: creatures,
      })),
    [search.groups, t],
  )
  const renderRow = useCallback(
    (creature: Creature) => (
      <PowerRow
        creature={creature}
        opponent={opponent}
        swapQuery={swapQuery}
        onOpen={open.creature}
      />
    ),
    [open, opponent, swapQuery],
  )

  return (
    <>
      <GroupedList
        groups={groups}
        renderRow={renderRow}
        topKey={opponent.stageId ?? opponent.type}
        ListHeaderComponent={
          <View className="gap-2 pb-2">
            <OpponentCard {...props} search={search} />
            <OpponentTeams opponent={opponent} />
            <MegaStrip opponent={stripOpponent} />
            <FinderControls search={search} />
          </View>
        }
        ListEmptyComponent={<NoCounter search={search} />}
      />
      {groups.length > 0 && (
        <Button
          label={t.finder.buildTeam}
          className="mx-4 mt-2"
          onPress={() => open.newTeam(opponent, slotsFromTop(groups.flatMap(({ items }) => items)))}
        />
      )}
    </>
  )
})
