import { useEffect, useMemo } from 'react'
import { useStore } from 'zustand'

import { Text } from '../../components/atoms/Text/Text'
import { Page } from '../../components/templates/Page/Page'
import { creatures } from '../../data/creatures'
import { SearchBox } from '../../features/queries/SearchBox'
import { SearchLinks } from '../../features/queries/SearchLinks'
import { SearchStatus } from '../../features/queries/SearchStatus'
import { useSearch } from '../../features/queries/use-search'
import { useDocument, useStores } from '../../features/stores/context'
import { useDictionary } from '../../i18n/context'
import { inputFromText } from '../../search/input'
import type { TabProps } from '../../types/routes'
import { CreatureTable } from './CreatureTable'
import { MarkToggle } from './MarkToggle'

export function CreaturesScreen({ route, navigation }: TabProps<'Creatures'>): React.JSX.Element {
  const t = useDictionary()
  const { queries } = useStores()
  const sort = useDocument('settings', ({ listSort }) => listSort)
  const byFit = useStore(queries, (state) => state.byFit)
  const search = useSearch(
    'creatures',
    useMemo(() => ({ sort, byFit }), [sort, byFit]),
  )

  const linked = route.params?.q
  useEffect(() => {
    if (linked === undefined) return
    queries.getState().setInput('creatures', inputFromText(linked))
    navigation.replaceParams({})
  }, [linked, navigation, queries])

  return (
    <Page
      title={t.creatures.title}
      actions={
        <>
          <Text size={12} tone="quiet" figure aria-live="polite" className="mr-1">
            {t.common.countOf(search.creatures.length, creatures.all.length)}
          </Text>
          <SearchLinks scope="creatures" />
        </>
      }
    >
      <SearchBox scope="creatures" />
      <MarkToggle search={search} />
      <SearchStatus search={search} />
      <CreatureTable search={search} />
    </Page>
  )
}
