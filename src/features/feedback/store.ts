import { createStore, type StoreApi } from 'zustand/vanilla'

import type { Dictionary } from '../../i18n/dictionaries'

/** Worded when shown, so that it follows the language even if raised before settings are read. */
type Worded<T> = (t: Dictionary) => T

export interface ToastRequest {
  id: number
  message: Worded<string>
  undo?: () => void
}

export interface Question {
  title: string
  message: string
  /** Without it the dialog only informs. */
  confirm?: string
  cancel?: string
}

export interface DialogRequest {
  question: Worded<Question>
  answer: (confirmed: boolean) => void
}

export interface FeedbackState {
  toasts: ToastRequest[]
  /** The first is on screen. */
  dialogs: DialogRequest[]
  /** The height of the banner and tab bar, which toasts stay above. */
  dockHeight: number
  toast: (message: Worded<string>, undo?: () => void) => void
  dismissToast: (id: number) => void
  dismissUndos: () => void
  ask: (question: Worded<Question>) => Promise<boolean>
}

export type Feedback = StoreApi<FeedbackState>

export function createFeedback(): Feedback {
  let lastId = 0
  return createStore<FeedbackState>((set) => ({
    toasts: [],
    dialogs: [],
    dockHeight: 0,
    toast: (message, undo) =>
      set(({ toasts }) => ({ toasts: [...toasts, { id: ++lastId, message, undo }] })),
    dismissToast: (id) =>
      set(({ toasts }) => ({ toasts: toasts.filter((toast) => toast.id !== id) })),
    dismissUndos: () => set(({ toasts }) => ({ toasts: toasts.filter((toast) => !toast.undo) })),
    ask: (question) =>
      new Promise((resolve) => {
        const request: DialogRequest = {
          question,
          answer(confirmed) {
            set(({ dialogs }) => ({ dialogs: dialogs.filter((dialog) => dialog !== request) }))
            resolve(confirmed)
          },
        }
        set(({ dialogs }) => ({ dialogs: [...dialogs, request] }))
      }),
  }))
}
