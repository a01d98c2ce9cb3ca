import { Text } from '../../components/atoms/Text/Text'
import { Chip } from '../../components/molecules/Chip/Chip'
import { ChipRow } from '../../components/molecules/ChipRow/ChipRow'
import { Row } from '../../components/molecules/Row/Row'
import { Rows } from '../../components/molecules/Rows/Rows'
import { Section } from '../../components/molecules/Section/Section'
import { useCatch } from '../../features/roster/use-catch'
import { useOpen } from '../../features/routes/use-open'
import { useStores } from '../../features/stores/context'
import { useDictionary } from '../../i18n/context'
import { describeSkill } from '../../i18n/describe-skill'
import { possibleSkills, skillInUse } from '../../lib/skill-rules'
import type { Creature } from '../../types/creature'

export function SwapSkills({ creature }: { creature: Creature }): React.JSX.Element {
  const t = useDictionary()
  const open = useOpen()
  const { roster } = useStores()
  const caught = useCatch(creature)
  const inUse = skillInUse(creature, caught)
  const choices = possibleSkills(creature)
  return (
    <Section title={t.guide.swapSkills}>
      <Text size={12} tone="quiet">
        {caught ? t.guide.skillInUse : t.guide.catchToSwap}
      </Text>
      {caught && (
        <ChipRow role="radiogroup" aria-label={t.guide.skillInUse} className="-mt-1">
          {choices.map(({ id, name }) => (
            <Chip
              key={id}
              role="radio"
              label={name}
              selected={id === inUse.id}
              onPress={() =>
                roster.editCatch(creature, {
                  swappedSkillId: id === creature.skillId ? undefined : id,
                })
              }
            />
          ))}
        </ChipRow>
      )}
      <Rows>
        {choices
          .filter((skill) => skill !== inUse)
          .map((skill) => (
            <Row
              key={skill.id}
              title={skill.name}
              subtitle={describeSkill(skill, t)}
              onPress={() => open.skill(skill)}
            />
          ))}
      </Rows>
    </Section>
  )
}
