import { skills } from '../data/skills'
import { TYPES } from '../data/type-chart'
import type { Creature } from '../types/creature'
import { HAZARDS, type Hazard, type TypeId } from '../types/game'
import type { Caught } from '../types/player'
import type { Skill } from '../types/skill'

/** The swapped skill that the player recorded, else the creature's own. */
export function skillInUse(creature: Creature, caught: Caught | undefined): Skill {
  return skills.get(caught?.swappedSkillId ?? creature.skillId)
}

/** Its own skill, then those that the Skill Swapper offers. */
export function possibleSkills(creature: Creature): Skill[] {
  return [creature.skillId, ...creature.swapSkillIds].map(skills.get)
}

export function hazardsClearedBy({ mechanic }: Skill): Hazard[] {
  if (mechanic.kind !== 'clear' && mechanic.kind !== 'convert') return []
  return HAZARDS.filter((hazard) => mechanic.targets.includes(hazard))
}

/** Whether the skill inflicts a status that this type shrugs off. */
export function isImmuneTo({ mechanic }: Skill, foe: TypeId): boolean {
  return mechanic.kind === 'status' && TYPES[foe].statusImmunities.includes(mechanic.status)
}

export function hasRates({ rates }: Skill): boolean {
  return rates.some((rate) => rate > 0)
}
