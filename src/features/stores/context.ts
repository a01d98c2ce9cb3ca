import { createContext, useContext } from 'react'
import { useStore } from 'zustand'

import type { DocumentName, Documents } from '../../storage/formats'
import type { Stores } from './create-stores'
import type { Stored } from './documents'

export const StoresContext = createContext<Stores | null>(null)

export function useStores(): Stores {
  const stores = useContext(StoresContext)
  if (!stores) throw new Error('useStores needs a StoresContext above it')
  return stores
}

/** Subscribes to a part of one stored document. */
export function useDocument<Name extends DocumentName, Part>(
  name: Name,
  select: (value: Documents[Name]) => Part,
): Part {
  const document: Stored<Documents[Name]> = useStores().documents[name]
  return useStore(document, select)
}

/** The selector of a whole document. */
export function whole<T>(value: T): T {
  return value
}
