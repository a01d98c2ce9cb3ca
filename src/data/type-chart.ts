import memoize from 'lodash/memoize'

import { TYPE_IDS, type Multiplier, type TypeFacts, type TypeId } from '../types/game'
import records from './json/types.json'

export const TYPES = records as Record<TypeId, TypeFacts>

export function isTypeId(value: unknown): value is TypeId {
  return TYPE_IDS.includes(value as TypeId)
}

export function multiplierOf(attacker: TypeId, defender: TypeId): Multiplier {
  return TYPES[attacker].against[defender]
}

/** The types that are ×2 against this one. */
export function weaknessesOf(defender: TypeId): TypeId[] {
  return TYPE_IDS.filter((attacker) => multiplierOf(attacker, defender) === 2)
}

/** The types that this one is ×2 against. */
export const strengthsOf = memoize((attacker: TypeId): readonly TypeId[] =>
  TYPE_IDS.filter((defender) => multiplierOf(attacker, defender) === 2),
)
