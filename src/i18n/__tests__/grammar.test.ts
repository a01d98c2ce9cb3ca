import { GRAMMAR } from '../grammar'

const { en, fr } = GRAMMAR

test('figures take the marks of their language', () => {
  expect([19125, 1.562, 1234567.5].map(en.figure)).toEqual(['19,125', '1.562', '1,234,567.5'])
  expect([19125, 1.562].map(fr.figure)).toEqual(['19\u00a0125', '1,562'])
})

test('zero is plural in English and singular in French', () => {
  expect([0, 1, 2].map((n) => en.count(n, 'rock'))).toEqual(['0 rocks', '1 rock', '2 rocks'])
  expect([0, 1, 2].map((n) => fr.count(n, 'niveau', 'niveaux'))).toEqual([
    '0 niveau',
    '1 niveau',
    '2 niveaux',
  ])
})

test('a list ends on its conjunction', () => {
  expect(en.allOf(['a'])).toBe('a')
  expect(en.allOf(['a', 'b', 'c'])).toBe('a, b and c')
  expect(fr.anyOf(['a', 'b'])).toBe('a ou b')
})
