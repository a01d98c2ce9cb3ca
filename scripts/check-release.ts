import { readdirSync, readFileSync, statSync } from 'node:fs'
import path from 'node:path'

const MAX_BYTECODE_BYTES = 5_000_000

for (const platform of ['ios', 'android']) {
  const folder = path.join(__dirname, '../dist/_expo/static/js', platform)
  const bundle = path.join(folder, readdirSync(folder).find((file) => file.endsWith('.hbc')) ?? '')
  const { sources } = JSON.parse(readFileSync(`${bundle}.map`, 'utf8')) as { sources: string[] }
  const { size } = statSync(bundle)

  const strays = sources.filter((source) =>
    /^\/(dev|test|scripts)\/|^\/src\/.*__tests__/.test(source),
  )
  if (!sources.includes('/src/native/adapters/admob.tsx'))
    throw new Error(`The ${platform} bundle is not the production entry`)
  if (strays.length > 0) throw new Error(`The ${platform} bundle holds ${strays.join(', ')}`)
  if (size > MAX_BYTECODE_BYTES) throw new Error(`The ${platform} bytecode is ${size} bytes`)
  console.log(
    `${platform}: ${(size / 1e6).toFixed(2)} MB of bytecode, none of it from dev/ or test/`,
  )
}
