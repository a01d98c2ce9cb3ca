import { creatures } from '../../data/creatures'
import { skills } from '../../data/skills'
import { stages } from '../../data/stages'
import { TYPES } from '../../data/type-chart'

// The rules of docs/search.md written plainly, with nothing from the engine.

const catchable = new Map(creatures.all.map(({ id }) => [id, []]))
for (const stage of stages.all)
  if (!stage.opponentMegaId) catchable.get(stage.opponentId).push(stage)

function foeType(value) {
  if (value in TYPES) return value
  const stage = stages.find(`main-${value}`) ?? stages.find(value.replace('ex', 'expert-'))
  return stage ? stage.opponentType : creatures.get(value).type
}

const COMPARE = {
  '=': (a, b) => a === b,
  '!=': (a, b) => a !== b,
  '<': (a, b) => a < b,
  '<=': (a, b) => a <= b,
  '>': (a, b) => a > b,
  '>=': (a, b) => a >= b,
}

const CHOICES = {
  type: ({ creature }, value) => creature.type === value,
  vs: ({ creature }, value) => TYPES[creature.type].against[foeType(value)] === 2,
  skill: ({ skillIds }, value) => skillIds.includes(value),
  is: ({ creature, caught, favourite }, value) =>
    ({
      caught,
      favourite,
      mega: creature.megas.length,
      swappable: creature.swapSkillIds.length,
      farmable: creature.skillFarmable,
    })[value],
  clears: ({ mechanics }, value) => mechanics.some(({ targets }) => targets?.includes(value)),
  role: ({ mechanics }, value) => mechanics.some(({ kind }) => kind === value),
  inflicts: ({ mechanics }, value) => mechanics.some(({ status }) => status === value),
  boosts: ({ mechanics }, value) =>
    mechanics.some(({ boosts }) => boosts === value || (boosts === 'any' && value in TYPES)),
  from: ({ creature }, value) => catchable.get(creature.id).some(({ kind }) => kind === value),
}

const least = (values) => (values.length > 0 ? Math.min(...values) : undefined)

const NUMBERS = {
  atk: ({ creature }) => creature.maxAttack,
  no: ({ creature }) => creature.number,
  dex: ({ creature }) => creature.nationalNumber,
  base: ({ creature }) => creature.baseAttack,
  maxlevel: ({ creature }) => creature.maxLevel,
  level: ({ caught }) => caught?.level,
  skilllevel: ({ caught }) => caught?.skillLevel,
  megaspeed: ({ creature }) => least(creature.megas.map((mega) => mega.icons - mega.maxSpeedups)),
  upto: ({ creature }) =>
    least(
      catchable.get(creature.id).flatMap((stage) => (stage.kind === 'main' ? stage.number : [])),
    ),
}

function holds(term, facts) {
  if (term.kind === 'not') return !holds(term.term, facts)
  if (term.kind === 'all') return term.terms.every((inner) => holds(inner, facts))
  if (term.kind === 'any') return term.terms.some((inner) => holds(inner, facts))
  if (term.kind === 'choice') return term.values.some((value) => CHOICES[term.key](facts, value))
  const number = NUMBERS[term.key](facts)
  if (number === undefined) return false
  return term.kind === 'between'
    ? number >= term.min && number <= term.max
    : COMPARE[term.comparison](number, term.value)
}

const SORT_KEYS = {
  no: NUMBERS.no,
  atk: NUMBERS.atk,
  name: ({ creature }) => creature.name.toLowerCase().replaceAll('é', 'e'),
  type: ({ creature }) => creature.type,
  skill: ({ inUse }) => skills.get(inUse).name.toLowerCase(),
  favourite: ({ favourite }) => Number(favourite),
  caught: ({ caught }) => (caught ? 1 : 0),
}

export function referenceSearch({ terms, withSwaps, sort }, roster) {
  const keyOf = SORT_KEYS[sort?.column ?? 'no']
  return creatures.all
    .map((creature) => {
      const caught = roster.caught.get(creature.id)
      const inUse = caught?.swappedSkillId ?? creature.skillId
      const skillIds = withSwaps ? [creature.skillId, ...creature.swapSkillIds] : [inUse]
      const mechanics = skillIds.map((id) => skills.get(id).mechanic)
      return {
        creature,
        caught,
        inUse,
        skillIds,
        mechanics,
        favourite: roster.favourites.has(creature.id),
      }
    })
    .filter((facts) => terms.every((term) => holds(term, facts)))
    .map((facts) => ({ id: facts.creature.id, key: keyOf(facts) }))
    .sort((a, b) => (Number(a.key > b.key) - Number(a.key < b.key)) * (sort?.desc ? -1 : 1))
    .map(({ id }) => id)
}
