import { stages } from '../data/stages'
import { isTypeId, TYPES } from '../data/type-chart'
import type { Opponent } from '../types/game'
import type { Language } from '../types/language'
import type { OpponentParams } from '../types/routes'
import type { Stage } from '../types/stage'
import { nameIn } from './names'
import { foeOf, stageLabel } from './stage-names'

export function stageOpponent(stage: Stage): Opponent {
  return { type: stage.opponentType, stageId: stage.id }
}

export function stageOf(opponent: Opponent | null): Stage | undefined {
  return opponent?.stageId ? stages.get(opponent.stageId) : undefined
}

/** "Stage 300 · Mega Rayquaza", or the type's name. */
export function opponentName(opponent: Opponent, language: Language): string {
  const stage = stageOf(opponent)
  if (!stage) return nameIn(TYPES[opponent.type], language)
  return `${stageLabel(stage, language)} · ${nameIn(foeOf(stage), language)}`
}

/** Null when the parameters name no known stage or type. */
export function opponentFromParams({ type, stage }: OpponentParams): Opponent | null {
  if (stage) {
    const found = stages.find(stage)
    return found ? stageOpponent(found) : null
  }
  return isTypeId(type) ? { type, stageId: null } : null
}

export function opponentToParams({ type, stageId }: Opponent): OpponentParams {
  return stageId ? { stage: stageId } : { type }
}

/** The stage before or after this one, among those of its kind. */
export function neighbourOf(stage: Stage, step: -1 | 1): Stage | undefined {
  return stages.find(`${stage.kind}-${stage.number + step}`)
}
