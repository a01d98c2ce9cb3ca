import { applyFix } from '../input'
import { isHalfTyped, problemMessage } from '../syntax/problems'
import { ids, run, typed } from './helpers'

test.each([
  ['type:fier', 'type:fier', 'type:fire'],
  ['is:mega type:water,fier', 'type:fier', 'is:mega type:water,fire'],
  ['tpye:fire', 'tpye:fire', 'type:fire'],
  ['skill:"shot ot" is:mega', 'skill:"shot ot"', 'skill:shot-out is:mega'],
  ['vs:mewtow', 'vs:mewtow', 'vs:mewtwo'],
  ['type:bgu', 'type:bgu', 'type:bug'],
  ['akt>100', 'akt>100', 'atk>100'],
  ['vs:9999', 'vs:9999', ''],
  ['atk>12x', 'atk>12x', 'atk>12'],
  ['type>fire', 'type>fire', 'type:fire'],
  ['>120', '>120', 'atk>120'],
  ['mew qqq:1', 'qqq:1', 'mew'],
  ['sort:-atck', 'sort:-atck', 'sort:-atk'],
  ['mew -with:swaps', '-with:swaps', 'mew'],
  ['sort:atk sort:name', 'sort:name', 'sort:atk'],
])('%s names %s and offers "%s"', (text, term, fixed) => {
  const { problems } = run(text)
  expect(problems).toHaveLength(1)
  expect(problemMessage(problems[0], 'en')).toContain(term)
  expect(problemMessage(problems[0], 'fr')).toContain(term)
  expect(applyFix(typed(text), problems[0].fix).text).toBe(fixed)
})

test.each(['atk>', 'atk:100..', 'skill:', 'skill:"shot', 'vs:gra', '(', '"', 'or ', 'or atk>'])(
  'half-typed "%s" keeps the results of the finished terms',
  (tail) => {
    expect(ids(`type:fire ${tail}`)).toEqual(ids('type:fire'))
    expect(run(`type:fire ${tail}`).problems.map(isHalfTyped)).toEqual([true])
  },
)

test('a key with no value does not swallow the next filter', () => {
  expect(ids('type: atk>140')).toEqual(ids('atk>140'))
})

test('`or` is a word unless it stands between two terms', () => {
  expect(ids('or')).toContain('oranguru')
  expect(ids('eevee or onix').sort()).toEqual(['eevee', 'onix'])
})

test('input past a limit is refused, and input at it is not', () => {
  const nested = (levels) => `${'('.repeat(levels)}is:mega${')'.repeat(levels)}`
  expect(ids(nested(16))).toHaveLength(59)
  expect(run(nested(17))).toMatchObject({ creatures: [], problems: [{ kind: 'tooDeep' }] })
  expect(ids('is:mega'.padEnd(500))).toHaveLength(59)
  expect(run('is:mega'.padEnd(501))).toMatchObject({
    creatures: [],
    problems: [{ kind: 'tooLong' }],
  })
})
