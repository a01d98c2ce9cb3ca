import { useRef } from 'react'
import { useStore } from 'zustand'

import { Row } from '../../components/molecules/Row/Row'
import { Rows } from '../../components/molecules/Rows/Rows'
import { Section } from '../../components/molecules/Section/Section'
import { useStores } from '../../features/stores/context'
import { useDictionary } from '../../i18n/context'
import { SkippedRows } from './SkippedRows'

export function DataActions(): React.JSX.Element {
  const t = useDictionary()
  const { csvImport, backup } = useStores()
  const { skipped, importCsv } = useStore(csvImport)
  const isBusy = useRef(false)

  // The system's picker and share sheet each reject a second call while they are open.
  function run(action: () => Promise<void>): void {
    if (isBusy.current) return
    isBusy.current = true
    void action().finally(() => (isBusy.current = false))
  }

  return (
    <Section title={t.more.yourData}>
      <Rows>
        <Row
          icon="import"
          title={t.more.importCsv}
          subtitle={t.more.importLine}
          onPress={() => run(importCsv)}
        />
        {skipped.length > 0 && (
          <SkippedRows rows={skipped} onClose={() => csvImport.setState({ skipped: [] })} />
        )}
        <Row
          icon="export"
          title={t.more.export}
          subtitle={t.more.exportLine}
          onPress={() => run(backup.exportData)}
        />
        <Row
          icon="restore"
          title={t.more.restore}
          subtitle={t.more.restoreLine}
          onPress={() => run(backup.restore)}
        />
      </Rows>
    </Section>
  )
}
