import { usePreventRemove } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import { FormProvider, useForm, useFormState } from 'react-hook-form'

import { Button } from '../../components/atoms/Button/Button'
import { NameField } from '../../components/organisms/NameField/NameField'
import { Page } from '../../components/templates/Page/Page'
import { PageScroll } from '../../components/templates/PageScroll/PageScroll'
import { useStores } from '../../features/stores/context'
import { useDictionary } from '../../i18n/context'
import { EMPTY_INPUT } from '../../search/input'
import type { StackProps } from '../../types/routes'
import { NoteField } from './NoteField'
import { OpponentField } from './OpponentField'
import { SlotsField } from './SlotsField'
import type { TeamValues } from './team-form'
import { TeamSummary } from './TeamSummary'

interface Props extends Pick<StackProps<'TeamEditor'>, 'navigation'> {
  savedId: string | undefined
  initial: TeamValues
}

export function TeamEditor({ savedId, initial, navigation }: Props): React.JSX.Element {
  const t = useDictionary()
  const { teams, device, feedback, queries } = useStores()
  // Made once, so that a double tap on Save writes the same team twice.
  const [id] = useState(() => savedId ?? device.newUuid())
  const form = useForm({ defaultValues: initial, mode: 'onChange' })
  const { isDirty, isSubmitSuccessful: isSaved } = useFormState({ control: form.control })

  usePreventRemove(isDirty && !isSaved, ({ data }) => {
    void feedback
      .getState()
      .ask((words) => words.teams.discard)
      .then((discard) => discard && navigation.dispatch(data.action))
  })
  useEffect(() => queries.getState().setInput('picker', EMPTY_INPUT), [queries])
  useEffect(() => {
    if (isSaved) navigation.popTo('Tabs', { screen: 'Teams' })
  }, [isSaved, navigation])

  const save = form.handleSubmit(({ opponent, ...values }) =>
    teams.save({
      ...values,
      id,
      opponentType: opponent?.type ?? null,
      stageId: opponent?.stageId ?? null,
    }),
  )

  return (
    <FormProvider {...form}>
      <Page
        title={savedId ? t.teams.edit : t.teams.new}
        onBack={() => navigation.goBack()}
        footer={<Button label={t.common.save} onPress={() => void save()} />}
      >
        <PageScroll>
          <NameField placeholder={t.teams.namePlaceholder} />
          <OpponentField />
          <SlotsField />
          <TeamSummary />
          <NoteField />
        </PageScroll>
      </Page>
    </FormProvider>
  )
}
