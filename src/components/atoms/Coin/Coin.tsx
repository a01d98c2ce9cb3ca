import { View } from 'react-native'
import Svg, { Circle, Path } from 'react-native-svg'

import { COIN_COLOURS } from '../../../theme/theme'

export function Coin({ label }: { label: string }): React.JSX.Element {
  const { face, rim } = COIN_COLOURS
  return (
    <View role="img" aria-label={label}>
      <Svg width={20} height={20} viewBox="0 0 20 20">
        <Circle cx={10} cy={10} r={9} fill={face} stroke={rim} strokeWidth={1.5} />
        <Path
          d="M10 5.2 13.2 10 10 14.8 6.8 10Z"
          fill="none"
          stroke={rim}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  )
}
