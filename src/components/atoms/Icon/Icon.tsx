import { memo } from 'react'

import { useColours, type ColourRole } from '../../../theme/theme'
import { GLYPHS } from './glyphs'

export type IconName = keyof typeof GLYPHS

interface Props {
  name: IconName
  size?: number
  tone?: ColourRole
  filled?: boolean
}

export const Icon = memo(function Icon({ name, size = 20, tone = 'ink', filled }: Props) {
  const colour = useColours()[tone]
  const Glyph = GLYPHS[name]
  return <Glyph size={size} color={colour} fill={filled ? colour : 'none'} />
})
