import { useState } from 'react'

import { Button } from '../../components/atoms/Button/Button'
import { Rows } from '../../components/molecules/Rows/Rows'
import { Section } from '../../components/molecules/Section/Section'
import { useDictionary } from '../../i18n/context'
import type { Team } from '../../types/player'
import { useOpen } from '../routes/use-open'
import { TeamRow } from './TeamRow'

const FIRST_SHOWN = 2
const MORE_SHOWN = 10

/** Saved teams, on the page of something that they concern. */
export function TeamLinks({ teams }: { teams: Team[] }): React.JSX.Element | null {
  const t = useDictionary()
  const open = useOpen()
  const [shown, setShown] = useState(FIRST_SHOWN)
  if (teams.length === 0) return null
  return (
    <Section title={t.teams.yours} aside={t.common.figure(teams.length)}>
      <Rows>
        {teams.slice(0, shown).map((team) => (
          <TeamRow key={team.id} team={team} onPress={() => open.team(team)} />
        ))}
        {teams.length > shown && (
          <Button
            look="plain"
            label={t.common.showMore}
            onPress={() => setShown(shown + MORE_SHOWN)}
          />
        )}
      </Rows>
    </Section>
  )
}
