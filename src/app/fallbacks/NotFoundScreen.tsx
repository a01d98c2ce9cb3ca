import { useNavigation } from '@react-navigation/native'

import { Page } from '../../components/templates/Page/Page'
import { NotFound } from './NotFound'

export function NotFoundScreen(): React.JSX.Element {
  const navigation = useNavigation()
  const goBack = (): void => navigation.goBack()
  return (
    <Page onBack={goBack}>
      <NotFound onBack={goBack} />
    </Page>
  )
}
