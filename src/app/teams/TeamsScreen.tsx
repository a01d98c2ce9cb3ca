import { useCallback, useMemo, useState } from 'react'

import { Button } from '../../components/atoms/Button/Button'
import { Empty } from '../../components/molecules/Empty/Empty'
import { List } from '../../components/molecules/List/List'
import { SearchField } from '../../components/molecules/SearchField/SearchField'
import { Page } from '../../components/templates/Page/Page'
import { PageScroll } from '../../components/templates/PageScroll/PageScroll'
import { useOpen } from '../../features/routes/use-open'
import { useTeams } from '../../features/teams/use-teams'
import { useDictionary, useLanguage } from '../../i18n/context'
import { createTeamSearch } from '../../search/teams'
import type { Team } from '../../types/player'
import { SwipeToDelete } from './SwipeToDelete'
import { TeamMenu } from './TeamMenu'

const idOf = ({ id }: Team): string => id

export function TeamsScreen(): React.JSX.Element {
  const t = useDictionary()
  const language = useLanguage()
  const open = useOpen()
  const teams = useTeams()
  const [menuTeam, setMenuTeam] = useState<Team>()
  const [search, setSearch] = useState({ text: '', lastSave: '' })
  // Saving a team ends the search, which could otherwise hide it.
  const lastSave = teams[0]?.updatedAt ?? ''
  if (lastSave > search.lastSave) setSearch({ text: '', lastSave })

  const { text } = search
  const find = useMemo(() => createTeamSearch(teams, language), [teams, language])
  const found = useMemo(() => find(text), [find, text])
  const renderTeam = useCallback(
    ({ item }: { item: Team }) => (
      <SwipeToDelete team={item} onOpen={open.team} onMenu={setMenuTeam} />
    ),
    [open],
  )

  if (teams.length === 0) {
    return (
      <Page title={t.teams.title}>
        <PageScroll>
          <Empty icon="teams" title={t.teams.none} line={t.teams.noneLine}>
            <Button
              icon="add"
              label={t.teams.create}
              className="min-w-40"
              onPress={() => open.newTeam()}
            />
          </Empty>
        </PageScroll>
      </Page>
    )
  }

  return (
    <Page
      title={t.teams.title}
      actions={
        <Button look="plain" icon="add" label={t.teams.create} onPress={() => open.newTeam()} />
      }
    >
      <SearchField
        className="mx-4 mb-3"
        label={t.teams.search}
        placeholder={t.teams.placeholder}
        value={search.text}
        onChangeText={(typed) => setSearch({ ...search, text: typed })}
        onFocus={() => setTimeout(() => find('a'))}
      />
      <List
        data={found}
        keyExtractor={idOf}
        renderItem={renderTeam}
        topKey={text + search.lastSave}
        ListEmptyComponent={
          <Empty icon="noResult" title={t.teams.noMatch} line={t.teams.noMatchLine} />
        }
      />
      {menuTeam && <TeamMenu team={menuTeam} onClose={() => setMenuTeam(undefined)} />}
    </Page>
  )
}
