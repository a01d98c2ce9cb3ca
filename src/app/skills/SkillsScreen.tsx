import { Row } from '../../components/molecules/Row/Row'
import { Page } from '../../components/templates/Page/Page'
import { useOpen } from '../../features/routes/use-open'
import { SkillBrowser } from '../../features/skills/SkillBrowser'
import { useDictionary } from '../../i18n/context'
import { describeSkill } from '../../i18n/describe-skill'
import type { StackProps } from '../../types/routes'

export function SkillsScreen({ navigation }: StackProps<'Skills'>): React.JSX.Element {
  const t = useDictionary()
  const open = useOpen()
  return (
    <Page title={t.guide.skills} onBack={() => navigation.goBack()}>
      <SkillBrowser
        renderRow={(skill) => (
          <Row
            testID="skill-row"
            title={skill.name}
            subtitle={describeSkill(skill, t)}
            onPress={() => open.skill(skill)}
          />
        )}
      />
    </Page>
  )
}
