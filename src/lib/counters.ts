import groupBy from 'lodash/groupBy'
import orderBy from 'lodash/orderBy'

import { multiplierOf } from '../data/type-chart'
import type { Creature } from '../types/creature'
import type { TypeId } from '../types/game'
import type { Roster } from '../types/player'
import { effectivePower } from './power'

export interface CounterGroup {
  multiplier: 1 | 2
  creatures: Creature[]
}

/** Sorts by descending effective power. The sort is stable, so ties keep the order of `creatures`. */
export function sortByPower(
  creatures: readonly Creature[],
  caught: Roster['caught'],
  opponentType?: TypeId,
): Creature[] {
  return orderBy(
    creatures,
    (creature) => effectivePower(creature, caught.get(creature.id)?.level, opponentType),
    'desc',
  )
}

/** Super effective, then neutral, leaving out a group that is empty. */
export function counterGroups(
  pool: readonly Creature[],
  caught: Roster['caught'],
  foe: TypeId,
): CounterGroup[] {
  const groups = groupBy(pool, (creature) => multiplierOf(creature.type, foe))
  return ([2, 1] as const).flatMap((multiplier) => {
    const group = groups[multiplier]
    return group ? { multiplier, creatures: sortByPower(group, caught, foe) } : []
  })
}
