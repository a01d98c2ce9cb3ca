import { useMemo } from 'react'
import { View } from 'react-native'

import { Text } from '../../components/atoms/Text/Text'
import { Chip } from '../../components/molecules/Chip/Chip'
import { ChipRow } from '../../components/molecules/ChipRow/ChipRow'
import { GroupedList } from '../../components/organisms/GroupedList/GroupedList'
import { Page } from '../../components/templates/Page/Page'
import { useInput } from '../../features/queries/use-search'
import { useDictionary, useLanguage } from '../../i18n/context'
import { ENTRIES, KEYS } from '../../search/filters/vocabulary'
import { inputFromText } from '../../search/input'
import type { StackProps } from '../../types/routes'

interface Topic {
  /** Its title. */
  id: string
  help: string
  examples: string[]
}

export function SearchHelpScreen({
  route,
  navigation,
}: StackProps<'SearchHelp'>): React.JSX.Element {
  const t = useDictionary()
  const language = useLanguage()
  const [, setInput] = useInput(route.params.scope)

  const groups = useMemo(() => {
    const filters = KEYS.map((key): Topic => {
      const { label, help, examples } = ENTRIES[key]
      return {
        id: label[language],
        help: help[language],
        examples: examples.map((example) => example[language]),
      }
    })
    return [
      { title: t.search.basicsTitle, items: t.search.basics },
      { title: t.search.filtersTitle, items: filters },
    ]
  }, [language, t])

  function run(example: string): void {
    setInput(inputFromText(example))
    navigation.goBack()
  }

  return (
    <Page title={t.search.help} onBack={() => navigation.goBack()}>
      <GroupedList
        groups={groups}
        ListHeaderComponent={
          <Text tone="quiet" className="pb-3">
            {t.search.helpIntro}
          </Text>
        }
        renderRow={({ id, help, examples }) => (
          <View className="gap-0.5 px-3 pb-2 pt-3">
            <Text weight="bold">{id}</Text>
            <Text tone="quiet">{help}</Text>
            <ChipRow>
              {examples.map((example) => (
                <Chip key={example} label={example} onPress={() => run(example)} />
              ))}
            </ChipRow>
          </View>
        )}
      />
    </Page>
  )
}
