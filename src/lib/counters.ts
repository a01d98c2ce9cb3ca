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

/** By effective power. `pool` is in list order, which ties keep: number, then form. */
export function strongestFirst(
  pool: readonly Creature[],
  caught: Roster['caught'],
  foe: TypeId,
): Creature[] {
  return orderBy(
    pool,
    (creature) => effectivePower(creature, caught.get(creature.id)?.level, foe),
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
    return group ? { multiplier, creatures: strongestFirst(group, caught, foe) } : []
  })
}
