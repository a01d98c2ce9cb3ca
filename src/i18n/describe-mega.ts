import type { Mega } from '../types/creature'
import type { Dictionary } from './dictionaries'

/** What happens when the mega is matched. */
export function describeMega({ effect, type }: Mega, { megas: say }: Dictionary): string {
  switch (effect.kind) {
    case 'tap':
      return say.tap(effect.taps, say.tapShapes[effect.shape])
    case 'clear':
      return say.clear(effect.count, effect.targets)
    case 'eraseSpecies':
      return effect.of === 'ownType'
        ? say.eraseOwnType(effect.count, type)
        : say.eraseOtherType(effect.count, type)
    case 'eraseSelf':
      return say.eraseSelf
    case 'replaceOwnType':
      return say.replace(effect.count, type)
    case 'copySelf':
      return say.copy[effect.side]
    case 'pattern':
      return say.patterns[effect.shape]
  }
}
