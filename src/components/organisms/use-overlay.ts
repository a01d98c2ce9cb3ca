import { useEffect } from 'react'
import { BackHandler, Keyboard, Platform } from 'react-native'

/** While a sheet or dialog is mounted, the keyboard is down and Android's back button closes it. */
export function useOverlay(onClose: () => void): void {
  useEffect(() => Keyboard.dismiss(), [])
  useEffect(() => {
    if (Platform.OS !== 'android') return
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose()
      return true
    })
    return () => listener.remove()
  }, [onClose])
}
