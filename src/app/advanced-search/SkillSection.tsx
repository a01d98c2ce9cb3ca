import { ChipRow } from '../../components/molecules/ChipRow/ChipRow'
import { Section } from '../../components/molecules/Section/Section'
import { skills } from '../../data/skills'
import { useOpen } from '../../features/routes/use-open'
import { useDictionary, useLanguage } from '../../i18n/context'
import { picksOf } from '../../search/edit'
import { CHOICE_FILTERS } from '../../search/filters/table'
import { OptionChips } from './OptionChips'
import { PickedChips } from './PickedChips'
import type { Draft } from './use-draft'

export function SkillSection({ draft }: { draft: Draft }): React.JSX.Element {
  const t = useDictionary()
  const language = useLanguage()
  const open = useOpen()
  const picked = picksOf(draft.query, 'skill').length
  return (
    <Section
      title={CHOICE_FILTERS.skill.label[language]}
      aside={
        picked ? t.common.countOf(picked, skills.all.length) : t.search.anyOf(skills.all.length)
      }
      onOpen={open.skillPicker}
    >
      <PickedChips draft={draft} filter="skill" />
      <ChipRow>
        <OptionChips draft={draft} filter="clears" />
      </ChipRow>
    </Section>
  )
}
