import { fireEvent, screen } from '@testing-library/react-native'
import { StyleSheet, useColorScheme } from 'react-native'

import colours from '../../src/theme/colours.json'
import { renderApp } from '../render-app'

jest.useFakeTimers()

test.each(['light', 'dark'])('text resolves its colour from the %s theme', async (colorScheme) => {
  useColorScheme.mockReturnValue(colorScheme)
  await renderApp('teams')
  expect(screen.getByText('No team yet')).toHaveStyle({ color: colours[colorScheme].ink })
})

test('bold text resolves to the bundled bold font', async () => {
  await renderApp('teams')
  expect(screen.getByText('No team yet')).toHaveStyle({ fontFamily: 'Figtree_700Bold' })
})

test('a button is dimmed while it is pressed', async () => {
  await renderApp('teams')
  const button = screen.getByRole('button', { name: 'Create' })
  fireEvent(button, 'pressIn')
  expect(StyleSheet.flatten(button.props.style).opacity).toBeCloseTo(0.6)
})

test('a figure keeps its inline tabular digits beside its classes', async () => {
  await renderApp()
  expect(screen.getByText('987 of 987')).toHaveStyle({
    fontSize: 12,
    fontVariant: ['tabular-nums'],
  })
})
