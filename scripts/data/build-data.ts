import { createHash } from 'node:crypto'
import { readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { z } from 'zod'

import { TYPE_IDS, type DataMeta, type Multiplier, type TypeId } from '../../src/types/game'
import {
  creatureSchema,
  skillSchema,
  stageDetailSchema,
  stageSchema,
  typeSchema,
} from './facts-schema'

const OUTPUT_DIRECTORY = path.join(__dirname, '../../src/data/json')

function validate<T>(schema: z.ZodType<T>, value: unknown, source: string): T {
  const result = schema.safeParse(value)
  if (!result.success) throw new Error(`${source} is not valid:\n${z.prettifyError(result.error)}`)
  return result.data
}

// One record a line keeps the diff of a data update readable.
function listText(records: unknown[]): string {
  return `[\n${records.map((record) => JSON.stringify(record)).join(',\n')}\n]\n`
}

function tableText(entries: [string, unknown][]): string {
  return `{\n${entries.map(([key, value]) => `"${key}":${JSON.stringify(value)}`).join(',\n')}\n}\n`
}

function chartRow(double: TypeId[], half: TypeId[]): Record<string, Multiplier> {
  return Object.fromEntries(
    TYPE_IDS.map((type) => [type, double.includes(type) ? 2 : half.includes(type) ? 0.5 : 1]),
  )
}

function convertGameFacts(inputDirectory: string): Record<string, string> {
  const read = <T>(file: string, schema: z.ZodType<T>): T[] =>
    validate(
      z.array(schema),
      JSON.parse(readFileSync(path.join(inputDirectory, file), 'utf8')),
      file,
    )

  return {
    'types.json': tableText(
      read('types.json', typeSchema).map(({ id, doubleAgainst, halfAgainst, ...rest }) => [
        id,
        { ...rest, against: chartRow(doubleAgainst, halfAgainst) },
      ]),
    ),
    'creatures.json': listText(read('creatures.json', creatureSchema)),
    'skills.json': listText(read('skills.json', skillSchema)),
    'stages.json': listText(read('stages.json', stageSchema)),
    'stage-details.json': tableText(
      read('stages.json', z.looseObject({ id: z.string(), hasDetail: z.boolean() }))
        .filter((stage) => stage.hasDetail)
        .map((stage) => [stage.id, validate(stageDetailSchema, stage, `Stage ${stage.id}`)]),
    ),
  }
}

function buildData(inputDirectory: string | undefined): void {
  if (!inputDirectory) throw new Error('Usage: npm run build:data -- <input directory>')
  const files = convertGameFacts(inputDirectory)
  const meta: DataMeta = {
    version: createHash('sha256').update(Object.values(files).join('')).digest('hex').slice(0, 8),
    generatedAt: new Date().toISOString(),
  }
  files['meta.json'] = tableText(Object.entries(meta))
  for (const [file, text] of Object.entries(files)) {
    writeFileSync(path.join(OUTPUT_DIRECTORY, file), text)
  }
  console.log(`Wrote data version ${meta.version}`)
}

try {
  buildData(process.argv[2])
} catch (error) {
  console.error(error instanceof Error ? error.message : error)
  process.exitCode = 1
}
