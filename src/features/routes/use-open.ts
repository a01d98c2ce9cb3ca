import { useNavigation } from '@react-navigation/native'
import type { NativeStackNavigationProp } from '@react-navigation/native-stack'
import { useMemo } from 'react'
import { Keyboard } from 'react-native'

import { opponentToParams } from '../../lib/opponent'
import type { Opponent } from '../../types/game'
import type { Slots } from '../../types/player'
import type { QueryScope, StackRoutes } from '../../types/routes'
import { settle } from '../../search/input'
import { useStores } from '../stores/context'

type OpenRecord = (record: { id: string }) => void

export interface Open {
  creature: OpenRecord
  skill: OpenRecord
  stage: OpenRecord
  team: OpenRecord
  skills: () => void
  skillPicker: () => void
  finder: (opponent: Opponent) => void
  newTeam: (opponent?: Opponent | null, slots?: Slots) => void
  form: (scope: QueryScope) => void
  savedSearches: (scope: QueryScope) => void
  searchHelp: (scope: QueryScope) => void
  opponentPicker: (
    params: StackRoutes['OpponentPicker'],
    onPick: (opponent: Opponent) => void,
  ) => void
  slotPicker: (params: StackRoutes['SlotPicker'], onPick: (creatureId: string) => void) => void
}

/** The ways from one screen to another. The functions are stable, so rows can be memoised on them. */
export function useOpen(): Open {
  const navigation = useNavigation<NativeStackNavigationProp<StackRoutes>>()
  const { queries, picking } = useStores()

  return useMemo(() => {
    // By the second tap of a double tap, the screen has lost the focus.
    const push: typeof navigation.push = (...route) => {
      if (!navigation.isFocused()) return
      Keyboard.dismiss()
      navigation.push(...route)
    }
    return {
      creature: ({ id }) => push('CreatureDetail', { id }),
      skill: ({ id }) => push('SkillDetail', { id }),
      stage: ({ id }) => push('StageDetail', { id }),
      team: ({ id }) => push('TeamEditor', { id }),
      skillPicker: () => push('SkillPicker'),
      skills: () => push('Skills'),
      finder: (opponent) =>
        navigation.popTo('Tabs', { screen: 'Finder', params: opponentToParams(opponent) }),
      newTeam: (opponent, slots) =>
        push('TeamEditor', {
          ...(opponent && opponentToParams(opponent)),
          ...(slots && { members: slots.join() }),
        }),
      form(scope) {
        queries.setState((state) => ({ draft: settle(state[scope]), draftScope: scope }))
        push('AdvancedSearch')
      },
      savedSearches: (scope) => push('SavedSearches', { scope }),
      searchHelp: (scope) => push('SearchHelp', { scope }),
      opponentPicker(params, onOpponent) {
        picking.setState({ onOpponent })
        push('OpponentPicker', params)
      },
      slotPicker(params, onCreature) {
        picking.setState({ onCreature })
        push('SlotPicker', params)
      },
    }
  }, [navigation, picking, queries])
}
