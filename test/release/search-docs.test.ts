import { readFileSync } from 'node:fs'

import { KEYS } from '../../src/search/filters/vocabulary'
import { parse } from '../../src/search/syntax/parse'

const markdown = readFileSync(require.resolve('../../docs/search.md'), 'utf8')
const tableRows = markdown.split('\n').filter((line) => line.startsWith('|'))
const examples = tableRows.flatMap((row) => [...row.matchAll(/`(.+?)`/g)].map((match) => match[1]))

test.each(examples)('the documented query %s parses with no problem', (example) => {
  expect(parse(example).problems).toEqual([])
})

test.each(KEYS)('the filter %s has a documented example', (key) => {
  expect(examples).toContainEqual(expect.stringMatching(`^${key}[:<>]`))
})
