import { Meter } from '../../components/atoms/Meter/Meter'
import { Text } from '../../components/atoms/Text/Text'
import { Section } from '../../components/molecules/Section/Section'
import { creatures } from '../../data/creatures'
import { useDocument } from '../../features/stores/context'
import { useDictionary } from '../../i18n/context'

const sizeOf = ({ size }: { size: number }): number => size

export function Progress(): React.JSX.Element {
  const t = useDictionary()
  const caught = useDocument('caught', sizeOf)
  const favourites = useDocument('favourites', sizeOf)
  const teams = useDocument('teams', sizeOf)
  const total = creatures.all.length
  return (
    <Section
      title={t.more.collection}
      aside={
        <Text size={20} weight="bold" figure>
          {t.common.percent(Math.floor((100 * caught) / total))}
        </Text>
      }
    >
      <Meter share={caught / total} />
      <Text tone="quiet">{t.more.progress(caught, total, favourites, teams)}</Text>
    </Section>
  )
}
