import { HAZARDS, type Hazard, type TypeId } from './game'

export const STAGE_KINDS = ['main', 'expert', 'event', 'special'] as const
export type StageKind = (typeof STAGE_KINDS)[number]

export const PIECES = [...HAZARDS, 'support', 'coin', 'erase', 'reset'] as const
export type Piece = (typeof PIECES)[number]
export type PieceCounts = Partial<Record<Piece, number>>

// prettier-ignore
export const ITEMS = [
  'coin', 'heart', 'jewel', 'mega-stone', 'mega-speedup', 'raise-max-level', 'level-up',
  'personal-skill-booster', 'skill-booster-s', 'exp-booster-s', 'exp-booster-m', 'exp-booster-l',
] as const
export type Item = (typeof ITEMS)[number]

export interface ItemCount {
  item: Item
  count: number
  /** The name of a mega stone. */
  stone?: string
}

export interface Phase {
  trigger: { kind: 'everyMoves' | 'matchOf' | 'comboAtLeast' | 'comboAtMost'; n: number } | null
  order: 'random' | 'sequence'
  waves: PieceCounts[]
  until: {
    kind: 'disruptions' | 'hpAtMost' | 'movesLeftAtMost' | 'moves'
    n: number
    /** Phases count from 1. */
    nextPhase: number
  } | null
}

/** What lists, search and teams need of a stage. */
export interface Stage {
  id: string
  number: number
  area: string
  kind: StageKind
  opponentId: string
  opponentMegaId: string | null
  opponentType: TypeId
  hp: number | null
  moves: number | null
  timeSec: number | null
  teamSize: number | null
  hazards: Hazard[]
  coinFarm: boolean
  coinSource: 'board' | 'drops' | null
  averageCoinDrop: number
  hasDetail: boolean
}

/** What only a stage's own page needs. */
export interface StageDetail {
  captureRate: number | null
  captureBonus: number | null
  on3ds: Partial<Record<'hp' | 'moves' | 'captureRate' | 'captureBonus', number>> | null
  addedPieces: Hazard[]
  /** Null when the stage has a set board that no source describes. */
  opening: PieceCounts | null
  puzzle: boolean
  phases: Phase[]
  sRankLeft: number
  sRanksToUnlock: number | null
  cost: ItemCount
  firstClearRewards: ItemCount[]
  drops: (ItemCount & { percent: number })[]
  schedule: {
    repeats: 'yearly' | 'monthly' | 'weekly' | 'rotation'
    rotationWeeks: number[] | null
  } | null
}
