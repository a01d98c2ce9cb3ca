import { View } from 'react-native'
import { useStore } from 'zustand'

import { Text } from '../../components/atoms/Text/Text'
import { Row } from '../../components/molecules/Row/Row'
import { Rows } from '../../components/molecules/Rows/Rows'
import { Section } from '../../components/molecules/Section/Section'
import { DATA_META } from '../../data/meta'
import { useStores } from '../../features/stores/context'
import { useDictionary } from '../../i18n/context'

export function About(): React.JSX.Element {
  const t = useDictionary()
  const { device, ads } = useStores()
  const { form, openConsentForm } = useStore(ads)
  const facts = [
    [t.more.appVersion, device.appVersion],
    [t.more.dataVersion, `${DATA_META.version} · ${t.common.date(DATA_META.generatedAt)}`],
    [t.more.fanWork, t.more.fanWorkNotice],
    [t.more.credits, t.more.creditsText],
  ]
  return (
    <Section title={t.more.about}>
      <Rows>
        {form !== 'none' && (
          <Row
            icon="privacy"
            title={t.more.consent}
            subtitle={t.more.consentLine}
            onPress={() => void openConsentForm()}
          />
        )}
        {facts.map(([title, text]) => (
          <View key={title} accessible className="gap-0.5 p-3">
            <Text weight="medium">{title}</Text>
            <Text size={12} tone="quiet">
              {text}
            </Text>
          </View>
        ))}
      </Rows>
    </Section>
  )
}
