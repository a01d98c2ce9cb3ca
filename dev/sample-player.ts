import { creatures } from '../src/data/creatures'
import { stages } from '../src/data/stages'
import { sortByPower } from '../src/lib/counters'
import { opponentName, stageOpponent } from '../src/lib/opponent'
import { slotsFromTop } from '../src/lib/team'
import { fitName } from '../src/lib/titles'
import { storageKey } from '../src/storage/envelope'
import { FORMAT_VERSION } from '../src/storage/formats'
import type { Caught, Favourite, Team } from '../src/types/player'

const LAST_PLAYED_MS = Date.UTC(2027, 0, 5, 12)
const HOUR_MS = 3_600_000

const hoursAgo = (hours: number): string => new Date(LAST_PLAYED_MS - hours * HOUR_MS).toISOString()

/** The stored documents, by key, of a player who has caught one creature in `catchEvery`. */
export function samplePlayer(catchEvery: number, teamCount: number): Record<string, string> {
  const owned = creatures.all.filter((_, at) => at % catchEvery === 1 % catchEvery)
  const caught = owned.map(({ id, maxLevel }, at): Caught => ({
    creatureId: id,
    level: maxLevel - (at % 9),
    skillLevel: 1 + (at % 5),
    caughtAt: hoursAgo(at),
  }))
  const favourites = owned
    .filter((_, at) => at % 6 === 2)
    .map(({ id }, at): Favourite => ({ creatureId: id, addedAt: hoursAgo(at) }))
  const teams = Array.from({ length: teamCount }, (_, at): Team => {
    const opponent = stageOpponent(stages.all[(299 + at * 1025) % stages.all.length]!)
    return {
      id: `00000000-0000-4000-8000-${String(at).padStart(12, '0')}`,
      name: at % 2 ? fitName(opponentName(opponent, 'en')) : `S rank run ${at / 2 + 1}`,
      opponentType: opponent.type,
      stageId: opponent.stageId,
      slots: slotsFromTop(sortByPower(owned, new Map(), opponent.type).slice(at % 20)),
      note: '',
      createdAt: hoursAgo(at * 30),
      updatedAt: hoursAgo(at * 30),
    }
  })
  return Object.fromEntries(
    Object.entries({ caught, favourites, teams }).map(([name, data]) => [
      storageKey(name),
      JSON.stringify({ format: FORMAT_VERSION, data }),
    ]),
  )
}
