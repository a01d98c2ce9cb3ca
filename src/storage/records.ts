import { creatures } from '../data/creatures'
import { stages } from '../data/stages'
import { isTypeId } from '../data/type-chart'
import { clampLevel, MAX_SKILL_LEVEL } from '../lib/levels'
import { EMPTY_SLOTS } from '../lib/team'
import type { Caught, Favourite, SavedSearch, Slots, Team } from '../types/player'

/** What reading a document had to leave out. */
export interface Losses {
  /** Records that are not in the format. */
  damaged: number
  /** Records that point to a creature, skill or stage that the game data no longer has. */
  outdated: number
}

export type Fields = Partial<Record<string, unknown>>

/** Gives the record as the app can use it, or counts its loss. */
export type RecordReader<T> = (fields: Fields, losses: Losses) => T | undefined

export function fieldsOf(value: unknown): Fields | undefined {
  return typeof value === 'object' && value !== null && !Array.isArray(value) ? value : undefined
}

export function isText(value: unknown): value is string {
  return typeof value === 'string'
}

export function isNumber(value: unknown): value is number {
  return Number.isFinite(value)
}

export function isDate(value: unknown): value is string {
  return isText(value) && /^\d{4}-/.test(value) && !Number.isNaN(Date.parse(value))
}

export function lose(losses: Losses, kind: keyof Losses): undefined {
  losses[kind]++
}

export const readFavourite: RecordReader<Favourite> = ({ creatureId, addedAt }, losses) => {
  if (!isText(creatureId) || !isDate(addedAt)) return lose(losses, 'damaged')
  return creatures.find(creatureId) ? { creatureId, addedAt } : lose(losses, 'outdated')
}

export const readCaught: RecordReader<Caught> = (fields, losses) => {
  const { creatureId, level, skillLevel, caughtAt } = fields
  if (!isText(creatureId) || !isNumber(level) || !isNumber(skillLevel) || !isDate(caughtAt))
    return lose(losses, 'damaged')
  const creature = creatures.find(creatureId)
  if (!creature) return lose(losses, 'outdated')

  const swappedSkillId = creature.swapSkillIds.find((id) => id === fields.swappedSkillId)
  if (fields.swappedSkillId && !swappedSkillId) lose(losses, 'outdated')
  return {
    creatureId,
    level: clampLevel(level, creature.maxLevel),
    skillLevel: clampLevel(skillLevel, MAX_SKILL_LEVEL),
    caughtAt,
    swappedSkillId,
  }
}

function isSlots(value: unknown): value is Slots {
  if (!Array.isArray(value) || value.length !== EMPTY_SLOTS.length) return false
  const members = value.filter((slot) => slot !== null)
  return members.length > 0 && members.every(isText) && new Set(members).size === members.length
}

/** A team loses a removed member or stage, and goes only when no member is left. */
export const readTeam: RecordReader<Team> = (fields, losses) => {
  const { id, name, opponentType, stageId, note, createdAt, updatedAt } = fields
  const stored = fields.slots
  const isWhole =
    isText(id) &&
    isText(name) &&
    isText(note) &&
    isSlots(stored) &&
    isDate(createdAt) &&
    isDate(updatedAt) &&
    (opponentType === null || isTypeId(opponentType)) &&
    (stageId === null || isText(stageId))
  if (!isWhole) return lose(losses, 'damaged')

  const slots = stored.map((member) => (member && creatures.find(member) ? member : null)) as Slots
  const stage = stageId === null ? null : stages.find(stageId)
  if (stage === undefined || slots.some((member, slot) => member !== stored[slot]))
    lose(losses, 'outdated')
  if (!slots.some(Boolean)) return undefined
  return {
    id,
    name,
    opponentType: stage?.opponentType ?? opponentType,
    stageId: stage?.id ?? null,
    slots,
    note,
    createdAt,
    updatedAt,
  }
}

export const readSavedSearch: RecordReader<SavedSearch> = (
  { id, name, query, createdAt },
  losses,
) =>
  isText(id) && isText(name) && isText(query) && isDate(createdAt)
    ? { id, name, query, createdAt }
    : lose(losses, 'damaged')
