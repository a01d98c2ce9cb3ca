import { skills } from '../data/skills'
import type { Creature } from '../types/creature'
import { HAZARDS, type Hazard } from '../types/game'
import type { Caught } from '../types/player'
import type { Skill } from '../types/skill'

/** The swapped skill that the player recorded, else the creature's own. */
export function skillInUse(creature: Creature, caught: Caught | undefined): Skill {
  return skills.get(caught?.swappedSkillId ?? creature.skillId)
}

export function hazardsClearedBy({ mechanic }: Skill): Hazard[] {
  if (mechanic.kind !== 'clear' && mechanic.kind !== 'convert') return []
  return HAZARDS.filter((hazard) => mechanic.targets.includes(hazard))
}
