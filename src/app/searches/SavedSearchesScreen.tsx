import { useState } from 'react'
import { View } from 'react-native'

import { Button } from '../../components/atoms/Button/Button'
import { IconButton } from '../../components/atoms/IconButton/IconButton'
import { Text } from '../../components/atoms/Text/Text'
import { Empty } from '../../components/molecules/Empty/Empty'
import { Note } from '../../components/molecules/Note/Note'
import { Row } from '../../components/molecules/Row/Row'
import { Rows } from '../../components/molecules/Rows/Rows'
import { Section } from '../../components/molecules/Section/Section'
import { Page } from '../../components/templates/Page/Page'
import { PageScroll } from '../../components/templates/PageScroll/PageScroll'
import { canKeep } from '../../features/queries/history'
import { usePastSearches } from '../../features/queries/use-past-searches'
import { useInput } from '../../features/queries/use-search'
import { useStores } from '../../features/stores/context'
import { useDictionary, useLanguage } from '../../i18n/context'
import { fitName } from '../../lib/titles'
import { describeText } from '../../search/chips'
import { inputFromText, inputToText } from '../../search/input'
import type { StackProps } from '../../types/routes'
import { NameForm } from './NameForm'

export function SavedSearchesScreen({
  route,
  navigation,
}: StackProps<'SavedSearches'>): React.JSX.Element {
  const t = useDictionary()
  const language = useLanguage()
  const { history, device } = useStores()
  const { saved, recent } = usePastSearches()
  const [input, setInput] = useInput(route.params.scope)
  const [renamingId, setRenamingId] = useState<string>()
  const current = inputToText(input)
  const isNew = current !== '' && !saved.some(({ query }) => query === current)

  function run(query: string): void {
    setInput(inputFromText(query))
    navigation.goBack()
  }

  function saveCurrent(name: string): void {
    history.save({
      id: device.newUuid(),
      name,
      query: current,
      createdAt: new Date().toISOString(),
    })
  }

  return (
    <Page title={t.search.savedSearches} onBack={() => navigation.goBack()}>
      <PageScroll>
        {isNew && (
          <Section title={t.search.currentSearch}>
            <Text tone="quiet">{describeText(current, language)}</Text>
            {canKeep(current) ? (
              <NameForm name={fitName(describeText(current, language))} onSave={saveCurrent} />
            ) : (
              <Note fault text={t.search.tooLongToSave} />
            )}
          </Section>
        )}
        {!isNew && saved.length === 0 && (
          <Empty icon="saved" title={t.search.noSaved} line={t.search.noSavedLine} />
        )}
        {saved.length > 0 && (
          <Section title={t.search.saved}>
            <Rows>
              {saved.map((search) =>
                search.id === renamingId ? (
                  <View key={search.id} className="p-3">
                    <NameForm
                      name={search.name}
                      onCancel={() => setRenamingId(undefined)}
                      onSave={(name) => {
                        history.save({ ...search, name })
                        setRenamingId(undefined)
                      }}
                    />
                  </View>
                ) : (
                  <View key={search.id} className="flex-row items-center">
                    <Row
                      className="flex-1"
                      title={search.name}
                      subtitle={describeText(search.query, language)}
                      trailing={null}
                      onPress={() => run(search.query)}
                    />
                    <IconButton
                      icon="edit"
                      size={18}
                      tone="quiet"
                      label={t.search.rename(search.name)}
                      onPress={() => setRenamingId(search.id)}
                    />
                    <IconButton
                      icon="delete"
                      size={18}
                      tone="quiet"
                      label={`${t.common.delete} ${search.name}`}
                      onPress={() => history.remove(search)}
                    />
                  </View>
                ),
              )}
            </Rows>
          </Section>
        )}
        {recent.length > 0 && (
          <Section title={t.search.recent}>
            <Rows>
              {recent.map((query) => (
                <Row
                  key={query}
                  icon="recent"
                  title={describeText(query, language)}
                  onPress={() => run(query)}
                />
              ))}
              <Button look="plain" label={t.search.forgetRecent} onPress={history.forgetRecent} />
            </Rows>
          </Section>
        )}
      </PageScroll>
    </Page>
  )
}
