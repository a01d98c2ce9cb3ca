import orderBy from 'lodash/orderBy'

import { creatures } from '../data/creatures'
import type { Creature } from '../types/creature'
import type { Hazard, Opponent, TypeId } from '../types/game'
import type { Roster, Slots, Team } from '../types/player'
import { hazardsClearedByMega } from './megas'
import { effectivePower } from './power'
import { hazardsClearedBy, skillInUse } from './skill-rules'

export const MAX_NOTE_CHARACTERS = 2000
export const EMPTY_SLOTS: Slots = [null, null, null, null]

export function membersOf(slots: Slots): Creature[] {
  return slots.flatMap((id) => (id ? creatures.get(id) : []))
}

export function withSlot(slots: Slots, slot: number, id: string | null): Slots {
  return slots.map((member, at) => (at === slot ? id : member)) as Slots
}

export function swapSlots(slots: Slots, one: number, other: number): Slots {
  return withSlot(withSlot(slots, one, slots[other] ?? null), other, slots[one] ?? null)
}

/** The first four, led by the first of them that can mega-evolve. */
export function slotsFromTop(ranked: readonly Creature[]): Slots {
  const top = ranked.slice(0, EMPTY_SLOTS.length)
  const mega = top.find((creature) => creature.canMega)
  const lineUp = mega ? [mega, ...top.filter((creature) => creature !== mega)] : top
  return EMPTY_SLOTS.map((_, slot) => lineUp[slot]?.id ?? null) as Slots
}

export function totalPower(
  slots: Slots,
  caught: Roster['caught'],
  foe: TypeId | undefined,
): number {
  return membersOf(slots).reduce(
    (total, member) => total + effectivePower(member, caught.get(member.id)?.level, foe),
    0,
  )
}

/** By the members' skills, and by the mega in slot 1. */
export function hazardsClearedByTeam(slots: Slots, caught: Roster['caught']): Set<Hazard> {
  const megas = slots[0] ? creatures.get(slots[0]).megas : []
  return new Set([
    ...membersOf(slots).flatMap((member) =>
      hazardsClearedBy(skillInUse(member, caught.get(member.id))),
    ),
    ...megas.flatMap(hazardsClearedByMega),
  ])
}

export function opponentOf({ opponentType, stageId }: Team): Opponent | null {
  return opponentType ? { type: opponentType, stageId } : null
}

/** Teams made for that very stage, then those made for its type or for another stage of its type. */
export function teamsAgainst(teams: readonly Team[], { type, stageId }: Opponent): Team[] {
  const closeness = (team: Team): number => (team.stageId === stageId ? 0 : team.stageId ? 2 : 1)
  return orderBy(
    teams.filter((team) => team.opponentType === type),
    closeness,
  )
}
