import { useState, type ReactElement } from 'react'
import { View } from 'react-native'

import { Button } from '../../components/atoms/Button/Button'
import { Chip } from '../../components/molecules/Chip/Chip'
import { ChipStrip } from '../../components/molecules/ChipRow/ChipRow'
import { Empty } from '../../components/molecules/Empty/Empty'
import { SearchField } from '../../components/molecules/SearchField/SearchField'
import { GroupedList } from '../../components/organisms/GroupedList/GroupedList'
import { ROLE_LABELS, ROLES } from '../../data/terms'
import { useDictionary, useLanguage } from '../../i18n/context'
import type { Role, Skill } from '../../types/skill'
import { useSkillGroups } from './use-skill-groups'

/** Every skill, with a search by name and a filter by role. */
export function SkillBrowser({
  renderRow,
}: {
  renderRow: (skill: Skill) => ReactElement
}): React.JSX.Element {
  const t = useDictionary()
  const language = useLanguage()
  const [text, setText] = useState('')
  const [onlyRole, setOnlyRole] = useState<Role>()
  const groups = useSkillGroups(text, onlyRole)

  function reset(): void {
    setText('')
    setOnlyRole(undefined)
  }

  return (
    <>
      <View className="gap-1 px-4 pb-1">
        <SearchField
          label={t.guide.searchSkills}
          placeholder={t.guide.skillName}
          value={text}
          onChangeText={setText}
        />
        <ChipStrip>
          {ROLES.map((role) => (
            <Chip
              key={role}
              role="checkbox"
              label={ROLE_LABELS[role][language]}
              selected={role === onlyRole}
              onPress={() => setOnlyRole(role === onlyRole ? undefined : role)}
            />
          ))}
        </ChipStrip>
      </View>
      <GroupedList
        groups={groups}
        renderRow={renderRow}
        topKey={`${onlyRole} ${text}`}
        ListEmptyComponent={
          <Empty icon="noResult" title={t.guide.noSkill} line={t.search.noMatchLine}>
            <Button label={t.search.reset} onPress={reset} />
          </Empty>
        }
      />
    </>
  )
}
