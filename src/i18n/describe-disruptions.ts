import isEqual from 'lodash/isEqual'
import uniqWith from 'lodash/uniqWith'
import upperFirst from 'lodash/upperFirst'

import { PIECES, type Phase, type Piece, type PieceCounts, type StageDetail } from '../types/stage'
import type { Dictionary } from './dictionaries'

export interface Sentence {
  text: string
  /** Those that it names, for their icons. */
  pieces?: Piece[]
}

export interface Passage {
  title: string
  sentences: Sentence[]
}

type Words = Dictionary['disruptions']

function piecesIn(counts: PieceCounts): Piece[] {
  return PIECES.filter((piece) => counts[piece])
}

/** "3 rocks and 2 blocks". */
function listPieces(counts: PieceCounts, say: Words): string {
  return say.list(
    piecesIn(counts).flatMap((piece) =>
      piece === 'erase' || piece === 'reset' ? [] : say.pieces(counts[piece]!, piece),
    ),
  )
}

/** "adds 3 rocks". */
function describeWave(wave: PieceCounts, say: Words): string {
  const added = listPieces(wave, say)
  const actions = [
    wave.reset ? say.resets : '',
    wave.erase ? say.erases(wave.erase) : '',
    added && say.adds(added),
  ]
  return say.list(actions.filter(Boolean)) || say.doesNothing
}

/** At random, a wave is listed once. In a sequence, only waves that follow each other can merge. */
function mergeWaves({ waves, order }: Phase): { wave: PieceCounts; times: number }[] {
  const distinct = uniqWith(waves, isEqual)
  if (order === 'random' || distinct.length === 1)
    return distinct.map((wave) => ({ wave, times: 1 }))
  const starts = [...waves.keys()].filter((at) => !isEqual(waves[at], waves[at - 1]))
  return starts.map((start, run) => ({
    wave: waves[start]!,
    times: (starts[run + 1] ?? waves.length) - start,
  }))
}

function describeWaves(phase: Phase, say: Words): Sentence[] {
  const [first, ...others] = mergeWaves(phase)
  if (!phase.trigger || !first) return [{ text: say.quiet }]
  const trigger = say.triggers[phase.trigger.kind](phase.trigger.n)
  if (others.length === 0)
    return [{ text: `${trigger}, ${describeWave(first.wave, say)}.`, pieces: piecesIn(first.wave) }]
  return [
    { text: `${trigger}, ${say.orders[phase.order]}` },
    ...[first, ...others].map(({ wave, times }) => ({
      text: `${upperFirst(describeWave(wave, say))}${times > 1 ? say.inARow(times) : ''}.`,
      pieces: piecesIn(wave),
    })),
  ]
}

function describeOpening({ opening, addedPieces, puzzle }: StageDetail, say: Words): Sentence[] {
  const pieces = piecesIn(opening ?? {})
  const sentences: Sentence[] = []
  if (!opening) sentences.push({ text: say.unknownBoard })
  else
    sentences.push({
      text: pieces.length > 0 ? say.opensWith(listPieces(opening, say)) : say.clearBoard,
      pieces,
    })
  if (puzzle) sentences.push({ text: say.puzzle })
  const falling = [...new Set(addedPieces)]
  if (falling.length > 0)
    sentences.push({ text: upperFirst(say.falling(falling)), pieces: falling })
  return sentences
}

export function describeDisruptions(
  detail: StageDetail,
  { disruptions: say }: Dictionary,
): Passage[] {
  const phases = detail.phases.map((phase, at): Passage => {
    const { until } = phase
    const handover = until
      ? [{ text: say.thenPhase(say.ends[until.kind](until.n), until.nextPhase) }]
      : []
    return {
      title: detail.phases.length > 1 ? say.phase(at + 1) : say.battle,
      sentences: [...describeWaves(phase, say), ...handover],
    }
  })
  return [
    { title: say.board, sentences: describeOpening(detail, say) },
    ...(phases.length > 0 ? phases : [{ title: say.battle, sentences: [{ text: say.quiet }] }]),
  ]
}
