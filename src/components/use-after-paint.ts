import { useEffect, useState } from 'react'

/**
 * `value`, one frame late, so that a tap or a keystroke shows before the costly part that follows it.
 * `useDeferredValue` will not do: its renders can be abandoned, and FlashList keeps state from each.
 */
export function useAfterPaint<T>(value: T, atFirst: T): T {
  const [late, setLate] = useState(() => atFirst)
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined
    const frame = requestAnimationFrame(() => (timer = setTimeout(() => setLate(() => value))))
    return () => {
      cancelAnimationFrame(frame)
      clearTimeout(timer)
    }
  }, [value])
  return late
}
