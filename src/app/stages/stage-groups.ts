import groupBy from 'lodash/groupBy'
import partition from 'lodash/partition'

import type { Group } from '../../components/organisms/GroupedList/GroupedList'
import { stages } from '../../data/stages'
import { DICTIONARIES } from '../../i18n/dictionaries'
import { areaName } from '../../lib/stage-names'
import { findStages } from '../../search/names/matchers'
import type { Language } from '../../types/language'
import type { Stage, StageKind } from '../../types/stage'

export interface StageFilters {
  text: string
  kind?: StageKind
  area?: string
  coinFarmOnly?: boolean
}

export function areasOf(kind: StageKind | undefined): string[] {
  return [
    ...new Set(stages.all.filter((stage) => !kind || stage.kind === kind).map(({ area }) => area)),
  ]
}

/** By area or, with a search, in one group with the best fit first. */
export function stageGroups(
  { text, kind, area, coinFarmOnly }: StageFilters,
  language: Language,
): Group<Stage>[] {
  const isSearch = text.trim() !== ''
  const found = (isSearch ? findStages(text, language) : stages.all).filter(
    (stage) =>
      (!kind || stage.kind === kind) &&
      (!area || stage.area === area) &&
      (!coinFarmOnly || stage.coinFarm),
  )
  const [bestFarms, others] = partition(
    found,
    (stage) => coinFarmOnly && stage.coinSource === 'board',
  )
  const rest = isSearch
    ? [{ items: others }]
    : Object.entries(groupBy(others, (stage) => stage.area)).map(([name, items]) => ({
        title: areaName(name, language),
        items,
      }))
  return [
    { title: DICTIONARIES[language].stages.bestFarms, tone: 'good', items: bestFarms },
    ...rest,
  ]
}
