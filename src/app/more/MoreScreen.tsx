import { Card } from '../../components/atoms/Card/Card'
import { Text } from '../../components/atoms/Text/Text'
import { Row } from '../../components/molecules/Row/Row'
import { Segments } from '../../components/molecules/Segments/Segments'
import { Page } from '../../components/templates/Page/Page'
import { PageScroll } from '../../components/templates/PageScroll/PageScroll'
import { skills } from '../../data/skills'
import { useOpen } from '../../features/routes/use-open'
import { useStores } from '../../features/stores/context'
import { useDictionary, useLanguage } from '../../i18n/context'
import type { Localized } from '../../types/language'
import { About } from './About'
import { DataActions } from './DataActions'
import { Progress } from './Progress'

const OWN_NAMES: Localized = { en: 'English', fr: 'Français' }

export function MoreScreen(): React.JSX.Element {
  const t = useDictionary()
  const current = useLanguage()
  const open = useOpen()
  const { settings } = useStores().documents
  return (
    <Page title={t.more.title}>
      <PageScroll>
        <Progress />
        <Card>
          <Row
            icon="skills"
            title={t.guide.skills}
            subtitle={t.more.skillsLine(skills.all.length)}
            onPress={open.skills}
          />
        </Card>
        <Card className="flex-row flex-wrap items-center justify-between px-3 py-1.5">
          <Text size={16} weight="bold">
            {t.more.language}
          </Text>
          <Segments
            label={t.more.language}
            options={OWN_NAMES}
            value={current}
            onPick={(language) => settings.update((known) => ({ ...known, language }))}
          />
        </Card>
        <DataActions />
        <About />
      </PageScroll>
    </Page>
  )
}
