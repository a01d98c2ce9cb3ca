import { useCallback, useEffect, useState } from 'react'
import { View } from 'react-native'

import { Segments } from '../../components/molecules/Segments/Segments'
import { Sheet } from '../../components/organisms/Sheet/Sheet'
import { TypeGrid } from '../../components/organisms/TypeGrid/TypeGrid'
import { Page } from '../../components/templates/Page/Page'
import { useOpen } from '../../features/routes/use-open'
import { useDocument, useStores } from '../../features/stores/context'
import { useDictionary } from '../../i18n/context'
import { opponentFromParams } from '../../lib/opponent'
import type { Opponent } from '../../types/game'
import type { TabProps } from '../../types/routes'
import { NotFound } from '../fallbacks/NotFound'
import { Counters } from './Counters'
import { FinderWelcome } from './FinderWelcome'

export function FinderScreen({ route, navigation }: TabProps<'Finder'>): React.JSX.Element {
  const t = useDictionary()
  const open = useOpen()
  const { memory } = useStores().documents
  const opponent = useDocument('memory', ({ finderOpponent }) => finderOpponent)
  const [isPickingType, setPickingType] = useState(false)
  const mode = opponent?.stageId ? 'stage' : 'type'

  const face = useCallback(
    (finderOpponent: Opponent) => memory.update((known) => ({ ...known, finderOpponent })),
    [memory],
  )
  const choose = useCallback(
    (kind: 'type' | 'stage') =>
      kind === 'type' ? setPickingType(true) : open.opponentPicker({ stagesOnly: true }, face),
    [face, open],
  )

  const { type, stage } = route.params ?? {}
  const isBadLink = Boolean(type || stage) && !opponentFromParams({ type, stage })
  useEffect(() => {
    const linked = opponentFromParams({ type, stage })
    if (!linked) return
    face(linked)
    navigation.replaceParams({})
  }, [type, stage, face, navigation])

  if (isBadLink) {
    return (
      <Page title={t.finder.title}>
        <NotFound onBack={() => navigation.replaceParams({})} />
      </Page>
    )
  }

  return (
    <Page
      title={t.finder.title}
      actions={
        <View className="pr-2">
          <Segments
            label={t.common.opponent}
            options={t.finder.modes}
            value={mode}
            onPick={choose}
          />
        </View>
      }
    >
      {opponent ? (
        <Counters opponent={opponent} onFace={face} onChoose={choose} />
      ) : (
        <FinderWelcome onFace={face} onChooseStage={() => choose('stage')} />
      )}
      {isPickingType && (
        <Sheet title={t.finder.opponentType} onClose={() => setPickingType(false)}>
          <View className="px-3">
            <TypeGrid
              chipOf={(foe) => ({
                selected: mode === 'type' && foe === opponent?.type,
                onPress() {
                  face({ type: foe, stageId: null })
                  setPickingType(false)
                },
              })}
            />
          </View>
        </Sheet>
      )}
    </Page>
  )
}
