import type { Hazard, TypeId } from './game'
import type { Named } from './language'

// prettier-ignore
export const MEGA_PATTERNS = [
  'rows', 'columns', 'within1', 'within2', 'x', 'y', 'v', 'sidewaysV', 'ring', 'centre',
  'diagonals', 'zigzagDown', 'zigzagAcross', 'randomBoltsDown', 'randomBoltsAcross',
] as const
export type MegaPattern = (typeof MEGA_PATTERNS)[number]

export type MegaEffect =
  | { kind: 'tap'; taps: number; shape: 'plus' | 'square' }
  | { kind: 'clear'; count: number; targets: Hazard[] }
  | { kind: 'eraseSpecies'; count: number; of: 'ownType' | 'otherType' }
  | { kind: 'eraseSelf' }
  | { kind: 'replaceOwnType'; count: number }
  | { kind: 'copySelf'; side: 'left' | 'above' }
  | { kind: 'pattern'; shape: MegaPattern }

export interface Mega extends Named {
  id: string
  type: TypeId
  icons: number
  maxSpeedups: number
  effect: MegaEffect
}

export interface Creature extends Named {
  id: string
  /** The game's own list number, which forms of one species share. */
  number: number
  nationalNumber: number
  defaultForm: boolean
  type: TypeId
  baseAttack: number
  maxAttack: number
  maxLevel: number
  skillId: string
  swapSkillIds: string[]
  skillFarmable: boolean
  canMega: boolean
  megas: Mega[]
}
