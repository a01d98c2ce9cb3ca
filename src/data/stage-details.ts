import type { Stage, StageDetail } from '../types/stage'
import records from './json/stage-details.json'

const detailsByStageId = records as Record<string, StageDetail>

/** Returns undefined if `stage` is special or its `hasDetail` is false. */
export function getStageDetail(stage: Stage): StageDetail | undefined {
  return stage.hasDetail && stage.kind !== 'special' ? detailsByStageId[stage.id] : undefined
}
