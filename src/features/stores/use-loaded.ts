import { useEffect, useState } from 'react'

import type { Stores } from './create-stores'

const LONGEST_WAIT_MS = 1500

/** Reads the player's data. Slow storage holds the first screen only so long: the data joins when it comes. */
export function useLoaded({ load }: Stores): boolean {
  const [isLoaded, setLoaded] = useState(false)
  useEffect(() => {
    const timer = setTimeout(() => setLoaded(true), LONGEST_WAIT_MS)
    void load().then(() => setLoaded(true))
    return () => clearTimeout(timer)
  }, [load])
  return isLoaded
}
