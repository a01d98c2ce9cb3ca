import memoize from 'lodash/memoize'
import once from 'lodash/once'

import { creatures } from '../../data/creatures'
import { skills } from '../../data/skills'
import { stages } from '../../data/stages'
import { areaName, foeOf } from '../../lib/stage-names'
import { wordsOf } from '../../lib/words'
import type { Language } from '../../types/language'
import type { Stage } from '../../types/stage'
import { createCreatureMatcher, spellingsOf } from './creature-names'
import { createMatcher } from './matcher'
import type { NameParts } from './name'

const STAGE_WORDS = ['stage', 'niveau', 'main']

const namesOfArea = memoize((area: string): NameParts[] =>
  [...new Set([area, areaName(area, 'fr')])].map((name) => ({ core: [], extras: wordsOf(name) })),
)

function numberOfStage({ kind, number }: Stage): NameParts[] {
  if (kind === 'main') return [{ core: [String(number)], hints: STAGE_WORDS }]
  return kind === 'expert'
    ? [{ core: ['ex', String(number)], hints: ['expert', ...STAGE_WORDS] }]
    : []
}

function namesOfStage(stage: Stage): NameParts[] {
  const areaNames = namesOfArea(stage.area)
  const hints = areaNames.flatMap((name) => name.extras ?? [])
  if (stage.kind === 'main') hints.push(String(stage.number))
  return spellingsOf(foeOf(stage), hints, false).concat(areaNames)
}

// Each index is built at its first use, so that none of them delays the launch.

export const creatureMatcher = once(() => createCreatureMatcher(creatures.all))

export const skillMatcher = once(() =>
  createMatcher(skills.all, (skill) => [{ core: wordsOf(skill.name) }]),
)

const stagesByNumber = once(() => createMatcher(stages.all, numberOfStage))
const stagesByName = once(() => createMatcher(stages.all, namesOfStage))

/** Stages by number (`300`, `037`, `ex3`), opponent or area, best first. */
export function findStages(text: string, language: Language): Stage[] {
  const numbered = /\d/.test(text)
    ? stagesByNumber().find(text.replace(/(^|\D)0+(?=\d)/g, '$1'), language)
    : []
  return numbered.length > 0 ? numbered : stagesByName().find(text, language)
}
