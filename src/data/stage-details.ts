import type { Stage, StageDetail } from '../types/stage'
import records from './json/stage-details.json'

// Each is JSON text of its own, so that opening one stage does not build the objects of all the others.
const details: Record<string, string> = records

export function detailOf(stage: Stage): StageDetail | undefined {
  const text = stage.hasDetail && stage.kind !== 'special' && details[stage.id]
  return text ? (JSON.parse(text) as StageDetail) : undefined
}
