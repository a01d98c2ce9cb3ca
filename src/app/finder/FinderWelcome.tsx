import { Card } from '../../components/atoms/Card/Card'
import { Text } from '../../components/atoms/Text/Text'
import { Row } from '../../components/molecules/Row/Row'
import { Section } from '../../components/molecules/Section/Section'
import { TypeGrid } from '../../components/organisms/TypeGrid/TypeGrid'
import { PageScroll } from '../../components/templates/PageScroll/PageScroll'
import { useDictionary } from '../../i18n/context'
import type { Opponent } from '../../types/game'

interface Props {
  onFace: (opponent: Opponent) => void
  onChooseStage: () => void
}

export function FinderWelcome({ onFace, onChooseStage }: Props): React.JSX.Element {
  const t = useDictionary()
  return (
    <PageScroll>
      <Section title={t.finder.welcome}>
        <Text tone="quiet">{t.finder.welcomeLine}</Text>
        <TypeGrid chipOf={(type) => ({ onPress: () => onFace({ type, stageId: null }) })} />
      </Section>
      <Card>
        <Row
          icon="stages"
          title={t.stages.choose}
          subtitle={t.finder.stageLine}
          onPress={onChooseStage}
        />
      </Card>
    </PageScroll>
  )
}
