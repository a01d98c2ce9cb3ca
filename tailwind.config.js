const { light } = require('./src/theme/colours.json')

module.exports = {
  content: ['./src/**/*.{ts,tsx}', './dev/*.tsx'],
  presets: [require('nativewind/preset')],
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(light).map((role) => [role, `var(--${role})`])),
    },
    fontSize: {
      12: ['12px', '16px'],
      14: ['14px', '20px'],
      16: ['16px', '22px'],
      20: ['20px', '26px'],
      26: ['26px', '32px'],
      32: ['32px', '38px'],
    },
    extend: {
      // On a phone each weight is a font of its own.
      fontFamily: { 400: 'Figtree_400Regular', 600: 'Figtree_600SemiBold', 700: 'Figtree_700Bold' },
      borderRadius: { input: '10px', card: '14px', sheet: '20px' },
    },
  },
}
