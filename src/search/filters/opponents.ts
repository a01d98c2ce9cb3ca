import once from 'lodash/once'

import { creatures, megas } from '../../data/creatures'
import { stages } from '../../data/stages'
import { creaturesByName } from '../../lib/exact-names'
import { foeOf, stageLabel } from '../../lib/stage-names'
import { lettersOf } from '../../lib/words'
import type { Stage } from '../../types/stage'
import type { Option } from './filter'
import { namedOption, text } from './options'

const STAGE_NUMBER = /^(?:stage|niveau|main|(ex|expert|event|special))?0*(\d+)$/

const megasByName = once(
  () =>
    new Map(
      megas.all.flatMap((mega) => [mega.name, mega.nameFr].map((name) => [lettersOf(name), mega])),
    ),
)

/** A stage as `vs:` writes it. */
export function stageValue(stage: Stage): string {
  if (stage.kind === 'main') return String(stage.number)
  return stage.kind === 'expert' ? `ex${stage.number}` : stage.id
}

function stageOption(stage: Stage): Option {
  const value = stageValue(stage)
  const [en, fr] = [stageLabel(stage, 'en'), stageLabel(stage, 'fr')]
  const foe = foeOf(stage)
  const label =
    value === stage.id ? text(`${foe.name} · ${en}`, `${foe.nameFr} · ${fr}`) : text(en, fr)
  return { value, label, type: stage.opponentType }
}

/** The stage, creature or mega that the text names exactly. */
export function opponentOption(typed: string): Option | undefined {
  const letters = lettersOf(typed)
  const [, kind = 'main', number] = STAGE_NUMBER.exec(letters) ?? []
  if (number) {
    const stage = stages.find(`${kind === 'ex' ? 'expert' : kind}-${number}`)
    return stage && stageOption(stage)
  }
  const foe =
    creatures.find(typed) ??
    megas.find(typed) ??
    creaturesByName().get(letters) ??
    megasByName().get(letters)
  return foe && namedOption(foe.id, foe, foe.type)
}
