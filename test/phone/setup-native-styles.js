// NativeWind is inactive under Jest by default. This compiles the app's Tailwind classes for the
// test's platform and enables the native runtime, so that `className` resolves as on a phone.
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test'
import postcss from 'postcss'
import { Platform } from 'react-native'
import tailwindcss from 'tailwindcss'

process.env.NATIVEWIND_OS = Platform.OS

const compilation = postcss([tailwindcss(require('../../tailwind.config'))]).process(
  '@tailwind utilities;',
  { from: undefined },
)

beforeEach(async () => {
  const { css } = await compilation
  registerCSS(css, { inlineRem: 16 })
  setupAllComponents()
})
