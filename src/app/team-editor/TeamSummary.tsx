import { useWatch } from 'react-hook-form'
import { View } from 'react-native'

import { Tag } from '../../components/atoms/Tag/Tag'
import { Text } from '../../components/atoms/Text/Text'
import { Note } from '../../components/molecules/Note/Note'
import { Section } from '../../components/molecules/Section/Section'
import { HAZARD_LABELS } from '../../data/terms'
import { useDocument, whole } from '../../features/stores/context'
import { useDictionary, useLanguage } from '../../i18n/context'
import { stageOf } from '../../lib/opponent'
import { hazardsClearedByTeam, membersOf, totalPower } from '../../lib/team'
import type { TeamValues } from './team-form'

export function TeamSummary(): React.JSX.Element | null {
  const t = useDictionary()
  const language = useLanguage()
  const caught = useDocument('caught', whole)
  const [slots, opponent] = useWatch<TeamValues, ['slots', 'opponent']>({
    name: ['slots', 'opponent'],
  })
  const memberCount = membersOf(slots).length
  if (memberCount === 0) return null

  const { hazards = [], teamSize = null } = stageOf(opponent) ?? {}
  const cleared = hazardsClearedByTeam(slots, caught)
  const coverage = [
    { lead: t.teams.clears, tone: 'good', listed: hazards.filter((hazard) => cleared.has(hazard)) },
    {
      lead: t.teams.leaves,
      tone: 'quiet',
      listed: hazards.filter((hazard) => !cleared.has(hazard)),
    },
  ] as const

  return (
    <Section
      title={opponent ? t.teams.totalPower : t.teams.totalAttack}
      aside={
        <Text size={26} weight="bold" figure>
          {t.common.figure(totalPower(slots, caught, opponent?.type))}
        </Text>
      }
    >
      {coverage.map(
        ({ lead, tone, listed }) =>
          listed.length > 0 && (
            <View key={lead} accessible className="flex-row flex-wrap items-center gap-1.5">
              <Text size={12} tone="quiet" className="min-w-11">
                {lead}
              </Text>
              {listed.map((hazard) => (
                <Tag key={hazard} tone={tone} label={HAZARD_LABELS[hazard][language]} />
              ))}
            </View>
          ),
      )}
      {teamSize !== null && memberCount > teamSize && <Note text={t.teams.tooMany(teamSize)} />}
    </Section>
  )
}
