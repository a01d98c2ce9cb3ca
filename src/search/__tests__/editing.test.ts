import { chipsOf } from '../chips'
import { rangeIn, toggleFilterValue, withRange } from '../edit'
import { editInput, inputFromText, inputToText } from '../input'
import { bestRemoval } from '../search'
import { suggest } from '../suggest'
import { CONTEXT, typed } from './helpers'

const labels = (text, language = 'en') => chipsOf(typed(text), language).map((chip) => chip.label)
const offers = (input, caret = input.text.length) =>
  Object.fromEntries(
    suggest(input, caret, CONTEXT).map(({ label, next }) => [label, inputToText(next)]),
  )

test('chips speak the player’s language', () => {
  const text = 'vs:grass atk>=130 -is:caught clears:rock (type:ice or mew) zard'
  expect(labels(text)).toEqual([
    'Strong vs Grass',
    'Attack ≥ 130',
    'Not caught',
    'Clears rocks',
    'Ice or “mew”',
  ])
  expect(labels('vs:300 upto:150', 'fr')).toEqual(['Fort contre Niveau 300', 'Jusqu’au niveau 150'])
})

test('filters leave the box, while words and bad terms stay', () => {
  expect(inputFromText('alolan type:ice nine type:fier').text).toBe('alolan nine type:fier')
  expect(inputFromText('type:ice or type:fier').text).toBe('type:ice or type:fier')
})

test('the form edits its own terms and keeps those it cannot draw', () => {
  const input = inputFromText('(is:mega or atk>140) type:fire atk>100 atk<=140 char')
  expect(rangeIn(input.settled, 'atk')).toEqual([101, 140])
  const edited = editInput(input, (query) =>
    withRange(toggleFilterValue(query, 'type', 'ice'), 'atk', [120, Infinity]),
  )
  expect(inputToText(edited)).toBe('(is:mega or atk>140) type:fire,ice atk>=120 char')
})

test('bare words are offered as types, skills, roles and opponents', () => {
  expect(offers(typed('gras'))).toMatchObject({
    Grass: 'type:grass',
    'Strong vs Grass': 'vs:grass',
  })
  expect(offers(typed('shot ou'))).toMatchObject({ 'Shot Out': 'skill:shot-out' })
  expect(offers(typed('po4'))).toMatchObject({ 'Power of 4': 'skill:power-of-4' })
  expect(offers(typed('delay'))).toMatchObject({ 'Delays disruptions': 'role:delay' })
  expect(offers(typed('300'))).toMatchObject({ 'Strong vs Stage 300': 'vs:300' })
  expect(offers(typed('mewtwo'))).toMatchObject({ 'Strong vs Mewtwo': 'vs:mewtwo' })
  expect(offers(typed('barrier'))).toMatchObject({ 'Clears barriers': 'clears:barrier' })
  expect(offers(typed('-fire'))).toMatchObject({ Fire: '-type:fire' })
})

test('a suggested type joins the types already picked', () => {
  expect(offers({ ...inputFromText('type:fire'), text: 'wat' }).Water).toBe('type:fire,water')
})

test('the term at the caret is the one completed', () => {
  expect(offers(typed('type:fi is:mega'), 7)).toEqual({
    Fire: 'type:fire is:mega',
    Fighting: 'type:fighting is:mega',
  })
  expect(Object.keys(offers(typed('type:')))).toHaveLength(18)
})

test('an empty result names the chip whose removal gives the most', () => {
  expect(bestRemoval(typed('is:mega is:caught'), CONTEXT)).toMatchObject({
    label: 'Caught',
    count: 59,
  })
  expect(bestRemoval(typed('is:mega zzzz'), CONTEXT)).toMatchObject({ label: '“zzzz”', count: 59 })
  expect(bestRemoval(typed('is:favourite is:caught'), CONTEXT)).toBeUndefined()
})
