import { creatures } from '../../data/creatures'
import { DICTIONARIES } from '../../i18n/dictionaries'
import { opponentFromParams, opponentName } from '../../lib/opponent'
import { EMPTY_SLOTS, opponentOf } from '../../lib/team'
import { fitName } from '../../lib/titles'
import type { Opponent } from '../../types/game'
import type { Language } from '../../types/language'
import type { Slots, Team } from '../../types/player'
import type { StackRoutes } from '../../types/routes'

export interface TeamValues extends Pick<Team, 'name' | 'slots' | 'note'> {
  opponent: Opponent | null
}

export function suggestedName(opponent: Opponent | null, language: Language): string {
  if (!opponent) return ''
  const foe = opponentName(opponent, language)
  return fitName(
    opponent.stageId ? foe.replace(/ \(.*/, '') : DICTIONARIES[language].teams.against(foe),
  )
}

export function savedValues(team: Team): TeamValues {
  return { name: team.name, opponent: opponentOf(team), slots: team.slots, note: team.note }
}

export function newValues(params: StackRoutes['TeamEditor'] = {}, language: Language): TeamValues {
  const opponent = opponentFromParams(params)
  const ids = params.members?.split(',') ?? []
  const slots = EMPTY_SLOTS.map((_, slot) => {
    const member = creatures.find(ids[slot] ?? '')
    return member && ids.indexOf(member.id) === slot ? member.id : null
  })
  return { name: suggestedName(opponent, language), opponent, slots: slots as Slots, note: '' }
}
