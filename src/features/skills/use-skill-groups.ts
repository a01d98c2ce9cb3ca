import orderBy from 'lodash/orderBy'
import { useMemo } from 'react'

import type { Group } from '../../components/organisms/GroupedList/GroupedList'
import { skills } from '../../data/skills'
import { ROLE_LABELS, ROLES } from '../../data/terms'
import { useLanguage } from '../../i18n/context'
import { skillMatcher } from '../../search/names/matchers'
import type { Role, Skill } from '../../types/skill'

/** Skills by role: alphabetical or, with a search, best fit first. */
export function useSkillGroups(typed: string, onlyRole?: Role): Group<Skill>[] {
  const language = useLanguage()
  const text = typed.trim()
  return useMemo(() => {
    const found = text ? skillMatcher().find(text, language) : orderBy(skills.all, 'name')
    const roles = text ? [...new Set(found.map(({ mechanic }) => mechanic.kind))] : ROLES
    return (onlyRole ? [onlyRole] : roles).map((role) => ({
      title: ROLE_LABELS[role][language],
      items: found.filter(({ mechanic }) => mechanic.kind === role),
    }))
  }, [text, onlyRole, language])
}
