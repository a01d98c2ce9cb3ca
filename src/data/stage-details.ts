import type { Stage, StageDetail } from '../types/stage'
import records from './json/stage-details.json'

const details = records as Record<string, StageDetail>

export function detailOf(stage: Stage): StageDetail | undefined {
  return stage.hasDetail && stage.kind !== 'special' ? details[stage.id] : undefined
}
