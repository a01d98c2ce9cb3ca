import { useState } from 'react'
import { View } from 'react-native'

import { Chip } from '../../components/molecules/Chip/Chip'
import { ChipRow, ChipStrip } from '../../components/molecules/ChipRow/ChipRow'
import { Switch } from '../../components/molecules/Switch/Switch'
import { Sheet } from '../../components/organisms/Sheet/Sheet'
import { Page } from '../../components/templates/Page/Page'
import { STAGE_KIND_LABELS } from '../../data/terms'
import { useOpen } from '../../features/routes/use-open'
import { useDictionary, useLanguage } from '../../i18n/context'
import { areaName } from '../../lib/stage-names'
import { STAGE_KINDS, type StageKind } from '../../types/stage'
import { areasOf, type StageFilters } from './stage-groups'
import { StageList } from './StageList'
import { StageSearch } from './StageSearch'

export function StagesScreen(): React.JSX.Element {
  const t = useDictionary()
  const language = useLanguage()
  const open = useOpen()
  const [filters, setFilters] = useState<StageFilters>({ text: '' })
  const [isPickingArea, setPickingArea] = useState(false)
  const areaLabel = (area?: string): string => (area ? areaName(area, language) : t.stages.allAreas)

  function pickKind(kind?: StageKind): void {
    setFilters({ ...filters, kind, area: areasOf(kind).find((area) => area === filters.area) })
  }

  function pickArea(area?: string): void {
    setFilters({ ...filters, area })
    setPickingArea(false)
  }

  return (
    <Page title={t.stages.title}>
      <StageSearch value={filters.text} onChangeText={(text) => setFilters({ ...filters, text })} />
      <View className="px-4 py-1">
        <ChipStrip role="radiogroup" aria-label={t.stages.kind}>
          {[undefined, ...STAGE_KINDS].map((kind) => (
            <Chip
              key={kind ?? 'all'}
              role="radio"
              label={kind ? STAGE_KIND_LABELS[kind][language] : t.stages.allKinds}
              selected={kind === filters.kind}
              onPress={() => pickKind(kind)}
            />
          ))}
        </ChipStrip>
        <View className="flex-row items-center justify-between gap-2">
          <Switch
            label={t.stages.coinFarmOnly}
            value={filters.coinFarmOnly ?? false}
            onChange={(coinFarmOnly) => setFilters({ ...filters, coinFarmOnly })}
          />
          <Chip
            label={areaLabel(filters.area)}
            endIcon="unfold"
            selected={filters.area !== undefined}
            onPress={() => setPickingArea(true)}
          />
        </View>
      </View>
      <StageList filters={filters} setFilters={setFilters} onOpen={open.stage} />
      {isPickingArea && (
        <Sheet title={t.stages.area} onClose={() => setPickingArea(false)}>
          <ChipRow role="radiogroup" aria-label={t.stages.area} className="px-3">
            {[undefined, ...areasOf(filters.kind)].map((area) => (
              <Chip
                key={area ?? 'all'}
                role="radio"
                label={areaLabel(area)}
                selected={area === filters.area}
                onPress={() => pickArea(area)}
              />
            ))}
          </ChipRow>
        </Sheet>
      )}
    </Page>
  )
}
