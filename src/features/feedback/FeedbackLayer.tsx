import type { PropsWithChildren } from 'react'
import { View } from 'react-native'
import { useStore } from 'zustand'

import { Button } from '../../components/atoms/Button/Button'
import { Dialog } from '../../components/organisms/Dialog/Dialog'
import { useDictionary } from '../../i18n/context'
import { useDocument, useStores } from '../stores/context'
import type { DialogRequest } from './store'
import { Toasts } from './Toasts'

/** The notice is stored, so it is still due if the app closes before the player has read it. */
function useDataNotice(): DialogRequest | undefined {
  const { memory } = useStores().documents
  const outdated = useDocument('memory', ({ dataNotice }) => dataNotice)
  if (outdated === null) return undefined
  return {
    question: (t) => t.storage.dataUpdated(outdated),
    answer: () => memory.update((known) => ({ ...known, dataNotice: null })),
  }
}

function Question({ question, answer }: DialogRequest): React.JSX.Element {
  const t = useDictionary()
  const { title, message, confirm, cancel = t.common.cancel } = question(t)
  return (
    <Dialog title={title} message={message} onClose={() => answer(false)}>
      <Button label={confirm ?? t.common.ok} onPress={() => answer(true)} />
      {confirm !== undefined && (
        <Button look="outline" label={cancel} onPress={() => answer(false)} />
      )}
    </Dialog>
  )
}

/** Draws dialogs and toasts over the app. */
export function FeedbackLayer({ children }: PropsWithChildren): React.JSX.Element {
  const asked = useStore(useStores().feedback, ({ dialogs }) => dialogs[0])
  const dataNotice = useDataNotice()
  const dialog = asked ?? dataNotice
  return (
    <>
      <View aria-hidden={dialog !== undefined} collapsable={false} className="flex-1">
        {children}
      </View>
      {dialog && <Question {...dialog} />}
      <Toasts />
    </>
  )
}
