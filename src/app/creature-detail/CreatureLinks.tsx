import { memo } from 'react'

import { Text } from '../../components/atoms/Text/Text'
import { Chip } from '../../components/molecules/Chip/Chip'
import { ChipRow } from '../../components/molecules/ChipRow/ChipRow'
import { Rows } from '../../components/molecules/Rows/Rows'
import { Section } from '../../components/molecules/Section/Section'
import { StageRow } from '../../components/organisms/StageRow/StageRow'
import { creatures } from '../../data/creatures'
import { useOpen } from '../../features/routes/use-open'
import { TeamLinks } from '../../features/teams/TeamLinks'
import { useTeams } from '../../features/teams/use-teams'
import { useDictionary, useLanguage } from '../../i18n/context'
import { stagesOf } from '../../lib/appearances'
import { nameIn, splitName } from '../../lib/names'
import type { Creature } from '../../types/creature'

/** Its teams, its stages and its other forms. */
export const CreatureLinks = memo(function CreatureLinks({ creature }: { creature: Creature }) {
  const t = useDictionary()
  const language = useLanguage()
  const open = useOpen()
  const teams = useTeams().filter(({ slots }) => slots.includes(creature.id))
  const stages = stagesOf(creature)
  const forms = creatures.all.filter(
    (other) => other.number === creature.number && other !== creature,
  )
  return (
    <>
      <TeamLinks teams={teams} />
      <Section title={t.stages.title} aside={creature.skillFarmable ? t.guide.farmable : undefined}>
        {stages.length > 0 ? (
          <Rows>
            {stages.map((stage) => (
              <StageRow key={stage.id} stage={stage} onOpen={open.stage} />
            ))}
          </Rows>
        ) : (
          <Text tone="quiet">{t.guide.noStage}</Text>
        )}
      </Section>
      {forms.length > 0 && (
        <Section title={t.guide.otherForms}>
          <ChipRow>
            {forms.map((other) => {
              const { species, form } = splitName(nameIn(other, language))
              return (
                <Chip
                  key={other.id}
                  type={other.type}
                  label={form ?? species}
                  onPress={() => open.creature(other)}
                />
              )
            })}
          </ChipRow>
        </Section>
      )}
    </>
  )
})
