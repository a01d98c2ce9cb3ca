import { useState } from 'react'

import { Button } from '../../components/atoms/Button/Button'
import { Section } from '../../components/molecules/Section/Section'
import { TypeGrid } from '../../components/organisms/TypeGrid/TypeGrid'
import { Page } from '../../components/templates/Page/Page'
import { PageScroll } from '../../components/templates/PageScroll/PageScroll'
import { useInput } from '../../features/queries/use-search'
import { useStores } from '../../features/stores/context'
import { useDictionary, useLanguage } from '../../i18n/context'
import { CHOICE_FILTERS } from '../../search/filters/table'
import { EMPTY_INPUT } from '../../search/input'
import type { StackProps } from '../../types/routes'
import { AttackSection } from './AttackSection'
import { CollectionSection } from './CollectionSection'
import { FoldedFilters, usesFoldedFilters } from './FoldedFilters'
import { OpponentSection } from './OpponentSection'
import { SkillSection } from './SkillSection'
import { UndrawnTerms } from './UndrawnTerms'
import { useDraft } from './use-draft'

export function AdvancedSearchScreen({
  navigation,
}: StackProps<'AdvancedSearch'>): React.JSX.Element {
  const t = useDictionary()
  const language = useLanguage()
  const { queries, history } = useStores()
  const [input, setInput] = useInput('draft')
  const draft = useDraft()
  const [isUnfolded, setUnfolded] = useState(() => usesFoldedFilters(draft.query))

  function apply(): void {
    queries.getState().setInput(draft.scope, input)
    history.remember(input)
    navigation.goBack()
  }

  return (
    <Page
      title={t.search.advanced}
      onBack={() => navigation.goBack()}
      actions={<Button look="plain" label={t.search.reset} onPress={() => setInput(EMPTY_INPUT)} />}
      footer={<Button label={t.search.apply(draft.total)} onPress={apply} />}
    >
      <PageScroll>
        <UndrawnTerms input={input} setInput={setInput} />
        <OpponentSection draft={draft} />
        <Section title={CHOICE_FILTERS.type.label[language]}>
          <TypeGrid chipOf={draft.optionChips('type')} />
        </Section>
        <AttackSection draft={draft} />
        <SkillSection draft={draft} />
        <CollectionSection draft={draft} />
        <Button
          look="outline"
          icon={isUnfolded ? 'fold' : 'unfold'}
          aria-expanded={isUnfolded}
          label={t.search.moreFilters}
          onPress={() => setUnfolded(!isUnfolded)}
        />
        {isUnfolded && <FoldedFilters draft={draft} />}
      </PageScroll>
    </Page>
  )
}
