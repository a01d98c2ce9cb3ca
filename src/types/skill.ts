import type { Hazard, Status, TypeId } from './game'

// prettier-ignore
export const SKILL_CONDITIONS = [
  'match3', 'match4', 'match5', 'crossMatch', 'lMatch', 'tMatch', 'last4Moves', 'lastMove',
] as const
export type SkillCondition = (typeof SKILL_CONDITIONS)[number]

export type Mechanic =
  | { kind: 'burst'; when?: SkillCondition }
  | { kind: 'gamble' }
  | { kind: 'streak'; cap: number }
  | { kind: 'tally'; per: 'ownIcon' | 'rockBlockOrCoin' | 'sameTypeIcon' }
  | { kind: 'drain'; percent: number }
  | {
      kind: 'combo'
      boosts: TypeId | 'any' | 'resisted'
      comboFactor?: number
      foeStatus?: Status | 'any'
      foeTypes?: TypeId[]
      when?: SkillCondition
    }
  | { kind: 'clear'; count: number | 'all'; targets: Hazard[] }
  | {
      kind: 'convert'
      count: number
      targets: (Hazard | 'self')[]
      into: 'self' | 'rock' | 'block' | 'coin' | 'support'
    }
  | { kind: 'eraseOwn'; count: number }
  | { kind: 'status'; status: Status; moves: number }
  | { kind: 'delay'; how: 'pause' | 'resetCounter' | 'randomCounter'; moves?: number }
  | { kind: 'megaBoost' }
  | { kind: 'cheer'; percent: number }
  | { kind: 'provoke' }
  | { kind: 'luck' }

export type Role = Mechanic['kind']

export const MATCH_SIZES = [3, 4, 5] as const

/** Percent chance on a match of each size. */
export type Rates = [number, number, number]

export interface Skill {
  id: string
  name: string
  rates: Rates
  ratesByLevel: Rates[]
  amountByLevel: number[]
  mechanic: Mechanic
}
