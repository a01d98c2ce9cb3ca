import type { Stage, StageDetail } from '../types/stage'
import type { Dictionary } from './dictionaries'

export interface Fact {
  label: string
  lines: string[]
}

export function limitOf({ moves, timeSec }: Stage, t: Dictionary): string {
  if (moves !== null) return t.stages.moveCount(moves)
  return timeSec === null ? t.stages.special : t.stages.secondCount(timeSec)
}

export function farmReason({ coinSource, averageCoinDrop }: Stage, t: Dictionary): string {
  return coinSource === 'board' ? t.stages.coinsOnBoard : t.stages.coinDrops(averageCoinDrop)
}

function captureLines(
  isTimed: boolean,
  { captureRate, captureBonus, on3ds }: StageDetail,
  { stages: say }: Dictionary,
): string[] {
  if (captureRate === null) return [say.notCatchable]
  const mobile = say.captureOdds(captureRate, captureBonus ?? 0, isTimed)
  const handheld = say.captureOdds(
    on3ds?.captureRate ?? captureRate,
    on3ds?.captureBonus ?? captureBonus ?? 0,
    isTimed,
  )
  return handheld === mobile ? [mobile] : [mobile, say.on3ds(handheld)]
}

function scheduleLines({ schedule }: StageDetail, { stages: say }: Dictionary): string[] {
  if (!schedule) return []
  return [
    schedule.rotationWeeks ? say.weeks(schedule.rotationWeeks) : say.repeats[schedule.repeats],
  ]
}

/** Only the facts that the stage has. */
export function stageFacts(stage: Stage, detail: StageDetail, t: Dictionary): Fact[] {
  const say = t.stages
  const isTimed = stage.timeSec !== null
  const { sRanksToUnlock, firstClearRewards } = detail
  return [
    { label: say.captureRate, lines: captureLines(isTimed, detail, t) },
    { label: say.sRank, lines: [say.sRankAt(detail.sRankLeft, isTimed)] },
    { label: say.cost, lines: [say.item(detail.cost)] },
    { label: say.unlock, lines: sRanksToUnlock ? [say.sRanks(sRanksToUnlock)] : [] },
    { label: say.available, lines: scheduleLines(detail, t) },
    {
      label: say.reward,
      lines: firstClearRewards.length > 0 ? firstClearRewards.map(say.item) : [say.noReward],
    },
    {
      label: say.drops,
      lines: detail.drops.map(
        (drop) => `${say.item(drop)} · ${t.common.percent(Math.round(drop.percent * 10) / 10)}`,
      ),
    },
  ].filter(({ lines }) => lines.length > 0)
}
