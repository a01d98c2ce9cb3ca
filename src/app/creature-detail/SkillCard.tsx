import { Button } from '../../components/atoms/Button/Button'
import { Text } from '../../components/atoms/Text/Text'
import { RateBars } from '../../components/molecules/RateBars/RateBars'
import { Rows } from '../../components/molecules/Rows/Rows'
import { Section } from '../../components/molecules/Section/Section'
import { useCatch } from '../../features/roster/use-catch'
import { useOpen } from '../../features/routes/use-open'
import { useDictionary } from '../../i18n/context'
import { describeSkill } from '../../i18n/describe-skill'
import { MIN_LEVEL } from '../../lib/levels'
import { skillInUse } from '../../lib/skill-rules'
import type { Creature } from '../../types/creature'

/** The skill in use, with its figures at the recorded skill level. */
export function SkillCard({ creature }: { creature: Creature }): React.JSX.Element {
  const t = useDictionary()
  const open = useOpen()
  const caught = useCatch(creature)
  const skill = skillInUse(creature, caught)
  const level = caught?.skillLevel ?? MIN_LEVEL
  return (
    <Section
      title={skill.name}
      aside={t.guide.atSkillLevel(level)}
      onOpen={() => open.skill(skill)}
    >
      <Text tone="quiet">{describeSkill(skill, t, level)}</Text>
      <RateBars rates={skill.ratesByLevel[level - 1] ?? skill.rates} />
      <Rows>
        <Button look="plain" label={t.guide.allSkills} onPress={open.skills} />
      </Rows>
    </Section>
  )
}
