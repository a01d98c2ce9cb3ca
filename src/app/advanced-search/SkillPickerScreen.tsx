import { Button } from '../../components/atoms/Button/Button'
import { Icon } from '../../components/atoms/Icon/Icon'
import { Text } from '../../components/atoms/Text/Text'
import { Row } from '../../components/molecules/Row/Row'
import { Page } from '../../components/templates/Page/Page'
import { SkillBrowser } from '../../features/skills/SkillBrowser'
import { useDictionary } from '../../i18n/context'
import { describeSkill } from '../../i18n/describe-skill'
import type { StackProps } from '../../types/routes'
import type { Skill } from '../../types/skill'
import { useDraft } from './use-draft'

export function SkillPickerScreen({ navigation }: StackProps<'SkillPicker'>): React.JSX.Element {
  const t = useDictionary()
  const draft = useDraft()
  const chipOf = draft.optionChips('skill')

  function renderRow(skill: Skill): React.JSX.Element {
    const { selected, detail, faded, onPress } = chipOf(skill.id)
    return (
      <Row
        role="checkbox"
        aria-checked={selected}
        onPress={onPress}
        leading={
          <Icon
            name={selected ? 'ticked' : 'unticked'}
            size={22}
            tone={selected ? 'accent' : 'idle'}
          />
        }
        title={skill.name}
        subtitle={describeSkill(skill, t)}
        trailing={
          <Text
            weight={faded ? 'regular' : 'bold'}
            tone={faded ? 'quiet' : 'ink'}
            figure
            className="min-w-7 text-right"
          >
            {detail}
          </Text>
        }
      />
    )
  }

  return (
    <Page
      title={t.guide.skills}
      onBack={() => navigation.goBack()}
      footer={<Button label={t.search.done(draft.total)} onPress={() => navigation.goBack()} />}
    >
      <SkillBrowser renderRow={renderRow} />
    </Page>
  )
}
