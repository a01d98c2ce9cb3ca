import fc from 'fast-check'

import { creatures } from '../../../data/creatures'
import { creatureMatcher } from '../../../search/names/matchers'
import { UnreadableFile } from '../../unreadable-file'
import { readCatches } from '../catches'

const read = (text) => readCatches(text, (name) => creatureMatcher().find(name, 'en'))
const idsIn = (text) => read(text).catches.map(({ creatureId }) => creatureId)
const skips = (text) => read(text).skipped.map(({ line, reason }) => [line, reason])
const asWindowsSaves = (text) => text.replace(/[♀♂]/g, '?').replace(/[^\n -~]/g, '\ufffd')

function faultOf(text) {
  try {
    read(text)
  } catch (error) {
    if (!(error instanceof UnreadableFile)) throw error
    return error.fault
  }
}

test.each(
  Object.entries({
    'a clean file': 'number,level,skillLevel\n4,7,2\n16,5,1\n',
    semicolons: 'number;level;skillLevel\n4;7;2\n16;5;1',
    tabs: 'number\tlevel\tskillLevel\n4\t7\t2\n16\t5\t1',
    'a byte-order mark and CRLF': '\ufeffnumber,level,skillLevel\r\n4,7,2\r\n16,5,1\r\n',
    'CR alone': 'number,level,skillLevel\r4,7,2\r16,5,1',
    'quotes and spaces': '"number", "level" ,skillLevel\n "4" , 7 ,"2"\n="016",5,1',
    'empty rows': '\n,,\nnumber,level,skillLevel\n\n4,7,2\n , ,\n16,5,1\n\n',
    'a title': 'My catches, January\n\nnumber;level;skillLevel\n4;7;2\n16;5;1',
    'a sep= line': 'sep=;\n4;7;2\n16;5;1',
    'no header': '4,7,2\n16,5,1',
    'a title and no header': 'My catches,,\n4,7,2\n16,5,1',
    'a title with a comma and no header': 'My catches, 2026\n4,7,2\n16,5,1',
    'the title Pokémon and no header': 'Pokémon\n4,7,2\n16,5,1',
    'an empty first column': ',4,7,2\n,16,5,1',
    'names and no header': '4,Charmander,7,2\n16,Pikachu,5,1',
    'headers in another order and case': 'SKILL_LEVEL,No.,Level (1-30)\n2,4,7\n1,16,5',
    'French headers': 'Numéro;Niveau;Niveau de talent\n4;7;2\n16;5;1',
    'French Excel': asWindowsSaves(
      'N°;Pokémon;Niveau;Niveau de compétence\n4;Salamèche;7;2\n16;Pikachu;5;1',
    ),
    'extra columns': 'id,number,note,level,skillLevel\n1,4,"a, ""b""\nc",7,2\n2,16,5" tall,5,1',
    'numbers as people write them': 'number;level;skillLevel\n#004;7.0;2,0\n#016;5,00;01',
    'decimal commas and no header': '4,0;7,0;2,0\n16,0;5,0;1,0',
    'an extra column with a numeric heading': 'level,number,sl,2026\n7,4,2,3\n5,16,1,3',
    'scientific notation': '4E+00,7,2\n1.6E+01,5.00E+00,1',
    'full-width digits': '４,７,２\n１６,5,1',
    'a repeated header': 'number,level,sl\n4,7,2\nnumber,level,sl\n16,5,1',
  }),
)('reads %s', (_, text) => {
  expect(read(text)).toEqual({
    catches: [
      { creatureId: 'charmander', level: 7, skillLevel: 2 },
      { creatureId: 'pikachu', level: 5, skillLevel: 1 },
    ],
    skipped: [],
  })
})

test('a number alone is its default form, and a name picks another', () => {
  expect(idsIn('62,5,1')).toEqual(['ninetales'])
  expect(idsIn('number,name\n62,Alolan Ninetales\n16,Graduate\n6,')).toEqual([
    'ninetales-alola-form',
    'pikachu-graduate',
    'charizard',
  ])
})

test('an exact name wins over a national number, and a name that fits nothing is not guessed', () => {
  const text = 'number,name\n25,Pikachu\n133,Evee'
  expect(idsIn(text)).toEqual(['pikachu'])
  expect(skips(text)).toEqual([[3, 'nameDisagrees']])
})

test('every French name survives a Windows encoding', () => {
  const rows = creatures.all.map(({ number, nameFr }) => `${number};${nameFr}`)
  expect(idsIn(asWindowsSaves(['Numéro;Nom', ...rows].join('\n')))).toEqual(
    creatures.all.map(({ id }) => id),
  )
})

test('levels are clamped, and an empty one is left open', () => {
  expect(read('2,99,9\n4,-3,0\n16,,').catches).toEqual([
    { creatureId: 'ivysaur', level: 15, skillLevel: 5 },
    { creatureId: 'charmander', level: 1, skillLevel: 1 },
    { creatureId: 'pikachu' },
  ])
})

test('each skipped row has its line and its reason', () => {
  const text = 'number,level,skillLevel\n4,3\n\n9999,1\n16,max\n1,2,x\n4,8\n7,5,0,2'
  expect(skips(text)).toEqual([
    [2, 'repeated'],
    [4, 'unknownNumber'],
    [5, 'badLevel'],
    [6, 'badSkillLevel'],
    [8, 'splitDecimal'],
  ])
  expect(read(text).catches).toEqual([{ creatureId: 'charmander', level: 8 }])
})

test('with no header, an invalid number in the first row skips only that row', () => {
  expect(read('#N/A,5,1\n4,7,2')).toMatchObject({
    catches: [{ creatureId: 'charmander', level: 7, skillLevel: 2 }],
    skipped: [{ line: 1, reason: 'unknownNumber' }],
  })
})

test('a fractional level skips its row', () => {
  expect(skips('number;level\n4;7,5')).toEqual([[2, 'badLevel']])
})

test.each([
  ['', 'empty'],
  [' \n;;\n', 'empty'],
  ['4\0,\x007\0', 'binary'],
  ['level,skillLevel\n5,1', 'noNumberColumn'],
  ['level\n5', 'noNumberColumn'],
  ['national\n25', 'noNumberColumn'],
  ['price,stock\n5,1', 'noNumberColumn'],
  ['price,stock,2026\n5,1,2', 'noNumberColumn'],
  ['national,2026\n25,3', 'noNumberColumn'],
  ['level,2026\n5,3', 'noNumberColumn'],
  ['Just some words', 'noNumberColumn'],
  ['number,note\n4,"open\n16,x', 'openQuote'],
])('%j is refused as %s', (text, fault) => {
  expect(faultOf(text)).toBe(fault)
})

test('any text gives valid catches or a named refusal', () => {
  const unit = fc.constantFrom(
    ...',;\t\n\r" #.(\\*\ufffd',
    '4',
    '16',
    '0',
    'number',
    'level',
    'name',
    'Mew',
  )
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 30 }), (text) => {
      const catches = faultOf(text) ? [] : read(text).catches
      return catches.every(
        ({ creatureId, level = 1 }) => level >= 1 && level <= creatures.get(creatureId).maxLevel,
      )
    }),
    { seed: 2027, numRuns: 1000 },
  )
})
