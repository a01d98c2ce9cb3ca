import orderBy from 'lodash/orderBy'

import { multiplierOf } from '../data/type-chart'
import type { Creature, Mega } from '../types/creature'
import type { Hazard, Multiplier, TypeId } from '../types/game'
import type { Roster } from '../types/player'
import { attackAt } from './power'

export interface MegaPick {
  creature: Creature
  mega: Mega
  multiplier: Multiplier
  /** Those of the stage's hazards that it clears. */
  clears: Hazard[]
}

export function hazardsClearedByMega({ effect }: Mega): Hazard[] {
  return effect.kind === 'clear' ? effect.targets : []
}

/** The megas that are ×2 once evolved or clear a hazard. Those that do both lead, then the strongest. */
export function megaPicks(
  pool: readonly Creature[],
  caught: Roster['caught'],
  foe: TypeId,
  hazards: readonly Hazard[],
): MegaPick[] {
  const picks = pool
    .flatMap((creature) =>
      creature.megas.map((mega) => ({
        creature,
        mega,
        multiplier: multiplierOf(mega.type, foe),
        clears: hazards.filter((hazard) => hazardsClearedByMega(mega).includes(hazard)),
      })),
    )
    .filter(({ multiplier, clears }) => multiplier === 2 || clears.length > 0)
  return orderBy(
    picks,
    [
      ({ multiplier, clears }) => multiplier === 2 && clears.length > 0,
      ({ creature, multiplier }) => attackAt(creature, caught.get(creature.id)?.level) * multiplier,
    ],
    ['desc', 'desc'],
  )
}
