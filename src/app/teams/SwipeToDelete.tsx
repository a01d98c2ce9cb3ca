import { memo, useCallback, useLayoutEffect, useRef } from 'react'
import { View } from 'react-native'
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable'

import { Icon } from '../../components/atoms/Icon/Icon'
import { useStores } from '../../features/stores/context'
import type { Team } from '../../types/player'
import { TeamCard } from './TeamCard'

const DELETE_DISTANCE_PX = 72

function renderBin(): React.JSX.Element {
  return (
    <View aria-hidden className="w-28 pl-2">
      <View className="flex-1 items-center justify-center rounded-card bg-danger">
        <Icon name="delete" size={24} tone="on-accent" />
      </View>
    </View>
  )
}

interface Props {
  team: Team
  onOpen: (team: Team) => void
  onMenu: (team: Team) => void
}

export const SwipeToDelete = memo(function SwipeToDelete({ team, onOpen, onMenu }: Props) {
  const { teams } = useStores()
  const swipeable = useRef<SwipeableMethods>(null)
  const shownTeam = useRef(team)
  // The team under the finger. A swipe also ends in a press, which must not open it.
  const swipedTeam = useRef<Team | null>(null)

  // The list reuses this row for another team, which must not inherit its open state.
  useLayoutEffect(() => {
    shownTeam.current = team
    if (swipedTeam.current) swipeable.current?.reset()
    swipedTeam.current = null
  }, [team])

  // Stable handlers, since a new one makes the library set up its gestures again.
  const startSwipe = useCallback(() => void (swipedTeam.current = shownTeam.current), [])
  const endSwipe = useCallback(() => void (swipedTeam.current = null), [])
  const remove = useCallback(
    () => void (swipedTeam.current && teams.remove(swipedTeam.current)),
    [teams],
  )

  return (
    <View className="pb-3">
      <Swipeable
        ref={swipeable}
        rightThreshold={DELETE_DISTANCE_PX}
        renderRightActions={renderBin}
        onSwipeableOpenStartDrag={startSwipe}
        onSwipeableClose={endSwipe}
        onSwipeableOpen={remove}
      >
        <TeamCard
          team={team}
          onOpen={() => swipedTeam.current ?? onOpen(team)}
          onMenu={() => swipedTeam.current ?? onMenu(team)}
        />
      </Swipeable>
    </View>
  )
})
