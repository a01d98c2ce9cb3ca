// prettier-ignore
export const TYPE_IDS = [
  'normal', 'fire', 'water', 'grass', 'electric', 'ice', 'fighting', 'poison', 'ground',
  'flying', 'psychic', 'bug', 'rock', 'ghost', 'dragon', 'dark', 'steel', 'fairy',
] as const
export type TypeId = (typeof TYPE_IDS)[number]

export const HAZARDS = ['rock', 'block', 'barrier', 'cloud', 'foreign'] as const
export type Hazard = (typeof HAZARDS)[number]

export const STATUSES = ['burned', 'frozen', 'asleep', 'spooked', 'paralyzed', 'poisoned'] as const
export type Status = (typeof STATUSES)[number]

export type Multiplier = 0.5 | 1 | 2

export interface TypeFacts {
  name: string
  nameFr: string
  /** This type's row of the type chart: its multiplier against each defender. */
  against: Record<TypeId, Multiplier>
  statusImmunities: Status[]
}

export interface DataMeta {
  version: string
  generatedAt: string
}

/** Whom the player faces: a type alone, or a stage and the type that it supplies. */
export interface Opponent {
  type: TypeId
  stageId: string | null
}
