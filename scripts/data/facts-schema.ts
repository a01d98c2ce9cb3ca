import { z } from 'zod'

import { MEGA_PATTERNS, type Creature } from '../../src/types/creature'
import { HAZARDS, STATUSES, TYPE_IDS } from '../../src/types/game'
import { SKILL_CONDITIONS, type Skill } from '../../src/types/skill'
import { ITEMS, PIECES, STAGE_KINDS, type Stage, type StageDetail } from '../../src/types/stage'

const id = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/)
const text = z.string().min(1)
const count = z.int().positive()
const whole = z.int().nonnegative()
const percent = z.number().min(0).max(100)
const typeId = z.enum(TYPE_IDS)
const hazards = z.array(z.enum(HAZARDS))
const when = z.enum(SKILL_CONDITIONS).optional()
const names = { name: text, nameFr: text }

function kind<Kind extends string, Shape extends z.ZodRawShape>(
  name: Kind,
  shape: Shape,
): z.ZodObject<{ kind: z.ZodLiteral<Kind> } & Shape, z.core.$strict> {
  return z.strictObject({ kind: z.literal(name), ...shape })
}

export const typeSchema = z.object({
  id: typeId,
  ...names,
  doubleAgainst: z.array(typeId),
  halfAgainst: z.array(typeId),
  statusImmunities: z.array(z.enum(STATUSES)),
})

const megaEffect = z.discriminatedUnion('kind', [
  kind('tap', { taps: count, shape: z.enum(['plus', 'square']) }),
  kind('clear', { count, targets: hazards }),
  kind('eraseSpecies', { count, of: z.enum(['ownType', 'otherType']) }),
  kind('eraseSelf', {}),
  kind('replaceOwnType', { count }),
  kind('copySelf', { side: z.enum(['left', 'above']) }),
  kind('pattern', { shape: z.enum(MEGA_PATTERNS) }),
])

export const creatureSchema: z.ZodType<Creature> = z.object({
  id,
  number: count,
  nationalNumber: count,
  ...names,
  defaultForm: z.boolean(),
  type: typeId,
  baseAttack: count,
  maxAttack: count,
  maxLevel: z.int().min(10).max(30),
  skillId: id,
  swapSkillIds: z.array(id),
  skillFarmable: z.boolean(),
  canMega: z.boolean(),
  megas: z.array(
    z.object({ id, ...names, type: typeId, icons: count, maxSpeedups: whole, effect: megaEffect }),
  ),
})

const mechanic = z.discriminatedUnion('kind', [
  kind('burst', { when }),
  kind('gamble', {}),
  kind('streak', { cap: count }),
  kind('tally', { per: z.enum(['ownIcon', 'rockBlockOrCoin', 'sameTypeIcon']) }),
  kind('drain', { percent }),
  kind('combo', {
    boosts: z.enum([...TYPE_IDS, 'any', 'resisted']),
    comboFactor: z.number().positive().optional(),
    foeStatus: z.enum([...STATUSES, 'any']).optional(),
    foeTypes: z.array(typeId).optional(),
    when,
  }),
  kind('clear', { count: count.or(z.literal('all')), targets: hazards }),
  kind('convert', {
    count,
    targets: z.array(z.enum([...HAZARDS, 'self'])),
    into: z.enum(['self', 'rock', 'block', 'coin', 'support']),
  }),
  kind('eraseOwn', { count }),
  kind('status', { status: z.enum(STATUSES), moves: count }),
  kind('delay', {
    how: z.enum(['pause', 'resetCounter', 'randomCounter']),
    moves: count.optional(),
  }),
  kind('megaBoost', {}),
  kind('cheer', { percent }),
  kind('provoke', {}),
  kind('luck', {}),
])

const rates = z.tuple([percent, percent, percent])

export const skillSchema: z.ZodType<Skill> = z.object({
  id,
  name: text,
  rates,
  ratesByLevel: z.array(rates).length(5),
  amountByLevel: z.array(z.number().nonnegative()).length(5),
  mechanic,
})

const absentOnSpecialStages = count.nullable().default(null)

export const stageSchema: z.ZodType<Stage> = z.object({
  id,
  number: count,
  area: text,
  kind: z.enum(STAGE_KINDS),
  opponentId: id,
  opponentMegaId: id.nullable(),
  opponentType: typeId,
  hp: absentOnSpecialStages,
  moves: absentOnSpecialStages,
  timeSec: absentOnSpecialStages,
  teamSize: absentOnSpecialStages,
  hazards: hazards.default([]),
  coinFarm: z.boolean(),
  coinSource: z.enum(['board', 'drops']).nullable(),
  averageCoinDrop: whole.default(0),
  hasDetail: z.boolean(),
})

const pieceCounts = z.partialRecord(z.enum(PIECES), count)
const itemCount = z.object({ item: z.enum(ITEMS), count, stone: text.optional() })

const phase = z.object({
  trigger: z
    .object({ kind: z.enum(['everyMoves', 'matchOf', 'comboAtLeast', 'comboAtMost']), n: whole })
    .nullable(),
  order: z.enum(['random', 'sequence']),
  waves: z.array(pieceCounts),
  until: z
    .object({
      kind: z.enum(['disruptions', 'hpAtMost', 'movesLeftAtMost', 'moves']),
      n: whole,
      nextPhase: count,
    })
    .nullable(),
})

export const stageDetailSchema: z.ZodType<StageDetail> = z.object({
  captureRate: percent.nullable(),
  captureBonus: percent.nullable(),
  on3ds: z.partialRecord(z.enum(['hp', 'moves', 'captureRate', 'captureBonus']), whole).nullable(),
  addedPieces: hazards,
  opening: pieceCounts.nullable(),
  puzzle: z.boolean(),
  phases: z.array(phase),
  sRankLeft: whole,
  sRanksToUnlock: whole.nullable(),
  cost: itemCount,
  firstClearRewards: z.array(itemCount),
  drops: z.array(itemCount.extend({ percent })),
  schedule: z
    .object({
      repeats: z.enum(['yearly', 'monthly', 'weekly', 'rotation']),
      rotationWeeks: z.array(z.int().min(1).max(24)).nullable(),
    })
    .nullable(),
})
