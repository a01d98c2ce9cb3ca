import orderBy from 'lodash/orderBy'
import uniq from 'lodash/uniq'

import { TYPES } from '../data/type-chart'
import { nameIn } from '../lib/names'
import { sortKey } from '../lib/words'
import type { Creature } from '../types/creature'
import type { Language } from '../types/language'
import type { ListSort, Roster, SortColumn } from '../types/player'
import type { Source, Subject } from './filters/filter'
import { CHOICE_FILTERS, NUMBER_FILTERS, type ChoiceKey, type NumberKey } from './filters/table'
import type { Matcher } from './names/matcher'
import type { Term } from './query'
import { subjectOf } from './subject'

/** Everything beside its terms that a search depends on. */
export interface View {
  roster: Roster
  language: Language
  withSwaps: boolean
  within?: Term[]
}

/** Each value that some creature holds has a code, counted from 0. */
interface ChoiceTable {
  codes: ReadonlyMap<string, number>
  rowsByCode: number[][]
  codesByRow: number[][]
}

/** The rows that have a value, and those values, in ascending order. */
export interface NumberTable {
  rows: number[]
  values: number[]
  valueByRow: (number | undefined)[]
}

/** Tables over a list of creatures. A row is a place in that list. */
export interface CreatureIndex {
  list: readonly Creature[]
  names: () => Matcher<Creature>
  choices: (key: ChoiceKey, view: View) => ChoiceTable
  numbers: (key: NumberKey, view: View) => NumberTable
  order: (sort: ListSort, view: View) => readonly number[]
}

interface SortRule {
  keyOf: (subject: Subject, language: Language) => string | number | boolean
  reads?: Source[]
}

export const SORT_RULES: Record<SortColumn, SortRule> = {
  no: { keyOf: ({ creature }) => creature.number },
  name: { keyOf: ({ creature }, language) => sortKey(nameIn(creature, language)) },
  type: { keyOf: ({ creature }, language) => sortKey(nameIn(TYPES[creature.type], language)) },
  atk: { keyOf: ({ creature }) => creature.maxAttack },
  skill: { keyOf: ({ skills }) => sortKey(skills[0]!.name), reads: ['skills'] },
  favourite: { keyOf: ({ favourite }) => favourite, reads: ['favourite'] },
  caught: { keyOf: ({ caught }) => caught !== undefined, reads: ['caught'] },
}

/** Whether a table that reads these sources is the same for both rosters. */
function agreeOn(reads: readonly Source[], one: Roster, other: Roster): boolean {
  return reads.every((source) =>
    source === 'favourite' ? one.favourites === other.favourites : one.caught === other.caught,
  )
}

function choiceTable(valuesByRow: (readonly string[])[]): ChoiceTable {
  const codes = new Map<string, number>()
  const rowsByCode: number[][] = []
  const codesByRow = valuesByRow.map((values, row) =>
    uniq(values).map((value) => {
      if (!codes.has(value)) codes.set(value, rowsByCode.push([]) - 1)
      const code = codes.get(value)!
      rowsByCode[code]!.push(row)
      return code
    }),
  )
  return { codes, rowsByCode, codesByRow }
}

function numberTable(valueByRow: (number | undefined)[]): NumberTable {
  const valued = [...valueByRow.keys()].filter((row) => valueByRow[row] !== undefined)
  const rows = orderBy(valued, (row) => valueByRow[row])
  return { rows, values: rows.map((row) => valueByRow[row]!), valueByRow }
}

/** Each table is made at its first use, and again only when the part of the roster it reads changes. */
export function createCreatureIndex(
  list: readonly Creature[],
  names: () => Matcher<Creature>,
): CreatureIndex {
  const rows = [...list.keys()]
  const tables = new Map<string, { roster: Roster; content: unknown }>()

  function table<T>(
    name: string,
    reads: Source[] = [],
    view: View,
    make: (subjects: Subject[]) => T,
  ): T {
    const { roster } = view
    const withSwaps = view.withSwaps && reads.includes('skills')
    const id = withSwaps ? `${name} with swaps` : name
    const known = tables.get(id)
    if (known && agreeOn(reads, known.roster, roster)) return known.content as T
    const content = make(list.map((creature) => subjectOf(creature, roster, withSwaps)))
    tables.set(id, { roster, content })
    return content
  }

  return {
    list,
    names,
    choices(key, view) {
      const { reads, valuesOf } = CHOICE_FILTERS[key]
      return table(key, reads, view, (subjects) => choiceTable(subjects.map(valuesOf)))
    },
    numbers(key, view) {
      const { reads, numberOf } = NUMBER_FILTERS[key]
      return table(key, reads, view, (subjects) => numberTable(subjects.map(numberOf)))
    },
    order({ column, desc }, { roster, language }) {
      if (column === 'no' && !desc) return rows
      const { keyOf, reads } = SORT_RULES[column]
      // The sort is stable, so ties stay by number, then form, in both directions.
      return table(
        `sort ${column} ${desc} ${language}`,
        reads,
        { roster, language, withSwaps: false },
        (subjects) =>
          orderBy(rows, (row) => keyOf(subjects[row]!, language), desc ? 'desc' : 'asc'),
      )
    },
  }
}
