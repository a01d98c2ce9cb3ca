import { useEffect } from 'react'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useStore } from 'zustand'

import { Toast } from '../../components/organisms/Toast/Toast'
import { useDictionary } from '../../i18n/context'
import { useKeyboardInset } from '../../native/use-keyboard-inset'
import { useStores } from '../stores/context'
import type { ToastRequest } from './store'

const PLAIN_TOAST_MS = 4000
const UNDO_TOAST_MS = 6000
/** Clears the footer button of a screen that has no tab bar. */
const FOOTER_HEIGHT_PX = 72

const styles = StyleSheet.create({ passThrough: { pointerEvents: 'box-none' } })

function TimedToast({ id, message, undo }: ToastRequest): React.JSX.Element {
  const t = useDictionary()
  const { dismissToast } = useStores().feedback.getState()
  const text = message(t)

  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text])
  useEffect(() => {
    const timer = setTimeout(() => dismissToast(id), undo ? UNDO_TOAST_MS : PLAIN_TOAST_MS)
    return () => clearTimeout(timer)
  }, [dismissToast, id, undo])

  function takeBack(): void {
    dismissToast(id)
    undo?.()
  }

  return <Toast message={text} action={undo && { label: t.common.undo, onPress: takeBack }} />
}

export function Toasts(): React.JSX.Element {
  const { feedback } = useStores()
  const toasts = useStore(feedback, (state) => state.toasts)
  const dockHeight = useStore(feedback, (state) => state.dockHeight)
  const floor = useSafeAreaInsets().bottom + Math.max(FOOTER_HEIGHT_PX, useKeyboardInset())
  return (
    <View
      className="absolute inset-x-0 items-center gap-2 px-3.5 pb-1"
      style={[styles.passThrough, { bottom: Math.max(dockHeight, floor) }]}
    >
      {toasts.map((toast) => (
        <TimedToast key={toast.id} {...toast} />
      ))}
    </View>
  )
}
