import { multiplierOf } from '../data/type-chart'
import type { Creature } from '../types/creature'
import type { TypeId } from '../types/game'

/** Attack at a recorded level, on a straight line from base to max. Max with no record. */
export function attackAt(creature: Creature, level: number | undefined): number {
  const { baseAttack, maxAttack, maxLevel } = creature
  if (level === undefined) return maxAttack
  return baseAttack + Math.floor(((maxAttack - baseAttack) * (level - 1)) / (maxLevel - 1))
}

/** With no foe, it is the attack alone. */
export function effectivePower(
  creature: Creature,
  level: number | undefined,
  foe: TypeId | undefined,
): number {
  return attackAt(creature, level) * (foe ? multiplierOf(creature.type, foe) : 1)
}
