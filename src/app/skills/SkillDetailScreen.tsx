import { View } from 'react-native'

import { Tag } from '../../components/atoms/Tag/Tag'
import { Text } from '../../components/atoms/Text/Text'
import { Note } from '../../components/molecules/Note/Note'
import { RateBars } from '../../components/molecules/RateBars/RateBars'
import { Section } from '../../components/molecules/Section/Section'
import { TypeList } from '../../components/molecules/TypeList/TypeList'
import { GroupedList } from '../../components/organisms/GroupedList/GroupedList'
import { Page } from '../../components/templates/Page/Page'
import { creatures } from '../../data/creatures'
import { skills } from '../../data/skills'
import { ROLE_LABELS } from '../../data/terms'
import { PowerRow } from '../../features/roster/PowerRow'
import { useOpen } from '../../features/routes/use-open'
import { useDocument, whole } from '../../features/stores/context'
import { useDictionary, useLanguage } from '../../i18n/context'
import { describeSkill } from '../../i18n/describe-skill'
import { sortByPower } from '../../lib/counters'
import { hasRates, isImmuneTo } from '../../lib/skill-rules'
import { TYPE_IDS } from '../../types/game'
import type { StackProps } from '../../types/routes'
import { NotFoundScreen } from '../fallbacks/NotFoundScreen'
import { SkillLevels } from './SkillLevels'

export function SkillDetailScreen({
  route,
  navigation,
}: StackProps<'SkillDetail'>): React.JSX.Element {
  const t = useDictionary()
  const language = useLanguage()
  const open = useOpen()
  const caught = useDocument('caught', whole)
  const skill = skills.find(route.params.id)
  if (!skill) return <NotFoundScreen />

  const immune = TYPE_IDS.filter((type) => isImmuneTo(skill, type))
  const ownHolders = creatures.all.filter(({ skillId }) => skillId === skill.id)
  const swapHolders = creatures.all.filter(({ swapSkillIds }) => swapSkillIds.includes(skill.id))
  return (
    <Page title={skill.name} onBack={() => navigation.goBack()}>
      <GroupedList
        groups={[
          { title: t.guide.ownHolders, items: sortByPower(ownHolders, caught) },
          { title: t.guide.swapHolders, items: sortByPower(swapHolders, caught) },
        ]}
        renderRow={(creature) => <PowerRow creature={creature} onOpen={open.creature} />}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            <Section
              title={t.guide.effect}
              aside={<Tag label={ROLE_LABELS[skill.mechanic.kind][language]} />}
            >
              <Text size={16}>{describeSkill(skill, t)}</Text>
              {immune.length > 0 && <TypeList lead={t.guide.immuneTypes} types={immune} />}
            </Section>
            <Section
              title={t.guide.rates}
              aside={hasRates(skill) ? t.guide.atSkillLevel(1) : undefined}
            >
              {hasRates(skill) ? (
                <RateBars rates={skill.rates} />
              ) : (
                <Text tone="quiet">{t.guide.noRate}</Text>
              )}
            </Section>
            <SkillLevels skill={skill} />
          </View>
        }
        ListEmptyComponent={<Note text={t.guide.noHolder} className="px-3" />}
      />
    </Page>
  )
}
