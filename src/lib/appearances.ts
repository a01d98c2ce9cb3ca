import groupBy from 'lodash/groupBy'
import once from 'lodash/once'

import { stages } from '../data/stages'
import type { Creature } from '../types/creature'
import type { Stage } from '../types/stage'

const stagesByOpponent = once(() => groupBy(stages.all, (stage) => stage.opponentId))

/** Every stage where the creature is the opponent, as itself or as a mega. */
export function stagesOf(creature: Creature): Stage[] {
  return stagesByOpponent()[creature.id] ?? []
}

/** A mega boss cannot be caught. */
export function catchStagesOf(creature: Creature): Stage[] {
  return stagesOf(creature).filter((stage) => !stage.opponentMegaId)
}
