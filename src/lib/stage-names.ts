import { creatures, megas } from '../data/creatures'
import { FRENCH_EVENT_AREAS } from '../data/terms'
import type { Language, Localized, Named } from '../types/language'
import type { Stage } from '../types/stage'

const MAIN_STAGE_WORD: Localized = { en: 'Stage', fr: 'Niveau' }

/** The mega when the boss is one, else the creature. */
export function foeOf(stage: Stage): Named {
  return stage.opponentMegaId ? megas.get(stage.opponentMegaId) : creatures.get(stage.opponentId)
}

export function areaName(area: string, language: Language): string {
  return language === 'fr' ? (FRENCH_EVENT_AREAS[area] ?? area) : area
}

/** "Stage 300" or "EX3". Events and special stages have no number in the game: they go by area. */
export function stageLabel(stage: Stage, language: Language): string {
  if (stage.kind === 'main') return `${MAIN_STAGE_WORD[language]} ${stage.number}`
  return stage.kind === 'expert' ? `EX${stage.number}` : areaName(stage.area, language)
}

/** The label with a main stage's area: "Stage 300 · Roseus Center". */
export function stagePlace(stage: Stage, language: Language): string {
  const label = stageLabel(stage, language)
  return stage.kind === 'main' ? `${label} · ${stage.area}` : label
}
