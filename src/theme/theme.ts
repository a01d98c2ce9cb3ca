import { createContext, useContext } from 'react'
import { useWindowDimensions } from 'react-native'

import type { TypeId } from '../types/game'
import colours from './colours.json'

export type Colours = typeof colours.light
export type ColourRole = keyof Colours

export const TYPE_COLOURS: Record<TypeId, string> = colours.types
export const COIN_COLOURS = colours.coin

export const MAX_CONTENT_WIDTH_PX = 720
export const MAX_TEXT_SCALE = 1.5
const COMPACT_WIDTH_PX = 375

export const ColoursContext = createContext<Colours>(colours.light)

/** For what cannot take a class: icons, SVG and the parts of other libraries. */
export function useColours(): Colours {
  return useContext(ColoursContext)
}

/** A narrow phone, or a wider one with large text. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions()
  return width / Math.min(fontScale, MAX_TEXT_SCALE) < COMPACT_WIDTH_PX
}
