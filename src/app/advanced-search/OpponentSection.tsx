import { Section } from '../../components/molecules/Section/Section'
import { useOpen } from '../../features/routes/use-open'
import { useDictionary, useLanguage } from '../../i18n/context'
import { stageOf } from '../../lib/opponent'
import { withPick } from '../../search/edit'
import { stageValue } from '../../search/filters/opponents'
import { CHOICE_FILTERS } from '../../search/filters/table'
import { TYPE_IDS, type Opponent } from '../../types/game'
import { PickedChips } from './PickedChips'
import type { Draft } from './use-draft'
import { engine } from '../../search/engine'

export function OpponentSection({ draft }: { draft: Draft }): React.JSX.Element {
  const t = useDictionary()
  const language = useLanguage()
  const open = useOpen()

  function add(opponent: Opponent): void {
    const stage = stageOf(opponent)
    draft.setQuery(withPick(draft.query, 'vs', stage ? stageValue(stage) : opponent.type))
  }

  function choose(): void {
    const countOf = engine.countPicks(draft.query, draft.context, 'vs')
    open.opponentPicker(
      { counts: Object.fromEntries(TYPE_IDS.map((type) => [type, countOf(type)])) },
      add,
    )
  }

  return (
    <Section title={CHOICE_FILTERS.vs.label[language]} aside={t.stages.typeOrStage} onOpen={choose}>
      <PickedChips draft={draft} filter="vs" />
    </Section>
  )
}
