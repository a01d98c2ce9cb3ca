import memoize from 'lodash/memoize'
import once from 'lodash/once'

import { TYPES } from '../data/type-chart'
import { nameIn } from '../lib/names'
import { opponentName } from '../lib/opponent'
import { membersOf, opponentOf } from '../lib/team'
import { wordsOf } from '../lib/words'
import type { Language } from '../types/language'
import type { Team } from '../types/player'
import { creatureMatcher } from './names/matchers'

/** Finds teams by the words of their name, opponent and members, or else by a member's nickname. */
export function createTeamSearch(teams: Team[], language: Language): (text: string) => Team[] {
  const fold = memoize((text: string) => wordsOf(text).join(' '))
  const texts = once(() =>
    teams.map((team) => {
      const opponent = opponentOf(team)
      const foe = opponent
        ? [opponentName(opponent, language), nameIn(TYPES[opponent.type], language)]
        : []
      const members = membersOf(team.slots).map((member) => nameIn(member, language))
      return ` ${[team.name, ...foe, ...members].map((text) => fold(text)).join(' ')}`
    }),
  )

  return (text) => {
    const beginnings = wordsOf(text).map((word) => ` ${word}`)
    if (beginnings.length === 0) return teams
    const found = teams.filter((_, at) =>
      beginnings.every((beginning) => texts()[at]!.includes(beginning)),
    )
    if (found.length > 0) return found
    const named = new Set<string | null>(
      creatureMatcher()
        .find(text, language)
        .map(({ id }) => id),
    )
    return teams.filter(
      ({ name, slots }) => fold(name).includes(fold(text)) || slots.some((id) => named.has(id)),
    )
  }
}
