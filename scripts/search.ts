import { createInterface } from 'node:readline'

import { EMPTY_INPUT } from '../src/search/input'
import { search } from '../src/search/search'
import { EMPTY_ROSTER } from '../src/search/subject'
import { problemMessage } from '../src/search/syntax/problems'

createInterface({ input: process.stdin, crlfDelay: Infinity }).on('line', (text) => {
  const { creatures, problems } = search(
    { ...EMPTY_INPUT, text },
    { roster: EMPTY_ROSTER, language: 'en' },
  )
  console.log(
    JSON.stringify({
      ids: creatures.map((creature) => creature.id),
      problems: problems.map(
        (problem) =>
          problemMessage(problem, 'en') + (problem.fix?.label ? ` Try ${problem.fix.label}` : ''),
      ),
    }),
  )
})
