import { useDocument } from '../../features/stores/context'
import { useLanguage } from '../../i18n/context'
import type { StackProps } from '../../types/routes'
import { NotFoundScreen } from '../fallbacks/NotFoundScreen'
import { newValues, savedValues } from './team-form'
import { TeamEditor } from './TeamEditor'

export function TeamEditorScreen({
  route,
  navigation,
}: StackProps<'TeamEditor'>): React.JSX.Element {
  const language = useLanguage()
  const id = route.params?.id
  const team = useDocument('teams', (teams) => (id ? teams.get(id) : undefined))
  if (id && !team) return <NotFoundScreen />
  return (
    <TeamEditor
      key={id}
      savedId={team?.id}
      initial={team ? savedValues(team) : newValues(route.params, language)}
      navigation={navigation}
    />
  )
}
