import { multiplierOf } from '../data/type-chart'
import type { Creature } from '../types/creature'
import type { TypeId } from '../types/game'

/** Attack at a recorded level, on a straight line from base to max. Max with no record. */
export function attackAt(creature: Creature, level: number | undefined): number {
  const { baseAttack, maxAttack, maxLevel } = creature
  if (level === undefined) return maxAttack
  return baseAttack + Math.floor(((maxAttack - baseAttack) * (level - 1)) / (maxLevel - 1))
}

export function effectivePower(creature: Creature, level: number | undefined, foe: TypeId): number {
  return attackAt(creature, level) * multiplierOf(creature.type, foe)
}
