import type { guide as english } from '../en/guide'
import { GRAMMAR } from '../grammar'

const { agree } = GRAMMAR.fr

export const guide: typeof english = {
  numbers: (list, national) => `N° ${list} · National ${national}`,
  baseAttack: 'Attaque de base',
  maxAttack: 'Attaque max',
  maxLevel: 'Niveau max',
  caught: 'Capturé',
  level: 'Niveau',
  skillLevel: 'Niveau de talent',
  attackNow: (attack) => `Attaque d’environ ${attack}`,
  strongAgainst: 'Fort contre',
  noStrength: 'Aucun type',
  megas: (total) => agree(total, 'Méga-évolution'),
  swapSkills: 'Talents échangeables',
  skillInUse: 'Talent utilisé',
  catchToSwap: 'Marquez-le comme capturé pour noter le talent utilisé.',
  otherForms: 'Autres formes',
  farmable: 'Talent à farmer',
  noStage: 'N’apparaît dans aucun niveau.',

  skills: 'Talents',
  allSkills: 'Tous les talents',
  searchSkills: 'Rechercher un talent',
  skillName: 'Nom du talent, en anglais',
  noSkill: 'Aucun talent ne correspond',
  effect: 'Effet',
  immuneTypes: 'Immunisés',
  rates: 'Taux d’activation',
  noRate: 'Aucun taux d’activation n’est connu pour ce talent.',
  skillLevels: 'Niveaux de talent',
  atSkillLevel: (level) => `Talent niv. ${level}`,
  match: (size) => `${size} alignés`,
  ownHolders: 'Ont ce talent',
  swapHolders: 'Par échange de talent',
  noHolder: 'Aucune créature n’a ce talent.',
}
