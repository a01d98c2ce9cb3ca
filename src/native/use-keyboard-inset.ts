import { useEffect, useState } from 'react'
import { Keyboard, Platform } from 'react-native'

/** 0 while the keyboard is down. */
export function useKeyboardInset(): number {
  const [height, setHeight] = useState(0)
  useEffect(() => {
    // Android sends only the "did" events.
    const moment = Platform.OS === 'ios' ? 'Will' : 'Did'
    const listeners = [
      Keyboard.addListener(`keyboard${moment}Show`, ({ endCoordinates }) =>
        setHeight(endCoordinates.height),
      ),
      Keyboard.addListener(`keyboard${moment}Hide`, () => setHeight(0)),
    ]
    return () => listeners.forEach((listener) => listener.remove())
  }, [])
  return height
}
