import { memo, useCallback, useMemo, type ReactElement } from 'react'

import { Button } from '../../components/atoms/Button/Button'
import { Empty } from '../../components/molecules/Empty/Empty'
import { GroupedList } from '../../components/organisms/GroupedList/GroupedList'
import { StageRow } from '../../components/organisms/StageRow/StageRow'
import { useDictionary, useLanguage } from '../../i18n/context'
import type { Stage } from '../../types/stage'
import { stageGroups, type StageFilters } from './stage-groups'

interface Props {
  filters: StageFilters
  setFilters: (filters: StageFilters) => void
  onOpen: (stage: Stage) => void
  header?: ReactElement
}

export const StageList = memo(function StageList({ filters, setFilters, onOpen, header }: Props) {
  const t = useDictionary()
  const language = useLanguage()
  const groups = useMemo(() => stageGroups(filters, language), [filters, language])
  const renderRow = useCallback(
    (stage: Stage) => <StageRow stage={stage} onOpen={onOpen} />,
    [onOpen],
  )
  return (
    <GroupedList
      groups={groups}
      renderRow={renderRow}
      topKey={JSON.stringify(filters)}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <Empty icon="noResult" title={t.stages.noMatch} line={t.search.noMatchLine}>
          <Button label={t.search.reset} onPress={() => setFilters({ text: '' })} />
        </Empty>
      }
    />
  )
})
