import { GRAMMAR } from '../grammar'

const { agree } = GRAMMAR.en

export const guide = {
  numbers: (list: string, national: number) => `No. ${list} · National ${national}`,
  baseAttack: 'Base attack',
  maxAttack: 'Max attack',
  maxLevel: 'Max level',
  caught: 'Caught',
  level: 'Level',
  skillLevel: 'Skill level',
  attackNow: (attack: number) => `Attack about ${attack}`,
  strongAgainst: 'Strong against',
  noStrength: 'No type',
  megas: (total: number) => agree(total, 'Mega evolution'),
  swapSkills: 'Swap skills',
  skillInUse: 'Skill in use',
  catchToSwap: 'Mark it as caught to record the skill in use.',
  otherForms: 'Other forms',
  farmable: 'Drops its skill boosters',
  noStage: 'It appears on no stage.',

  skills: 'Skills',
  allSkills: 'All skills',
  searchSkills: 'Search skills',
  skillName: 'Skill name',
  noSkill: 'No skill matches this search',
  effect: 'Effect',
  immuneTypes: 'Immune',
  rates: 'Activation rates',
  noRate: 'No activation rate is recorded for this skill.',
  skillLevels: 'Skill levels',
  atSkillLevel: (level: number) => `Skill level ${level}`,
  match: (size: number) => `Match ${size}`,
  ownHolders: 'Have this skill',
  swapHolders: 'By Skill Swapper',
  noHolder: 'No creature has this skill.',
}
