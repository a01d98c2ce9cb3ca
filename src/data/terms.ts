import type { Hazard, Status } from '../types/game'
import type { Localized } from '../types/language'
import type { Role } from '../types/skill'
import type { StageKind } from '../types/stage'

export const HAZARD_LABELS: Record<Hazard, Localized> = {
  rock: { en: 'Rocks', fr: 'Rochers' },
  block: { en: 'Blocks', fr: 'Blocs' },
  barrier: { en: 'Barriers', fr: 'Barrières' },
  cloud: { en: 'Clouds', fr: 'Nuages' },
  foreign: { en: 'Non-support', fr: 'Intrus' },
}

export const CLEARS_LABELS: Record<Hazard, Localized> = {
  rock: { en: 'Clears rocks', fr: 'Retire les rochers' },
  block: { en: 'Clears blocks', fr: 'Retire les blocs' },
  barrier: { en: 'Clears barriers', fr: 'Retire les barrières' },
  cloud: { en: 'Clears clouds', fr: 'Retire les nuages' },
  foreign: { en: 'Clears non-support', fr: 'Retire les intrus' },
}

export const STATUS_LABELS: Record<Status, Localized> = {
  burned: { en: 'Burn', fr: 'Brûlure' },
  frozen: { en: 'Freeze', fr: 'Gel' },
  asleep: { en: 'Sleep', fr: 'Sommeil' },
  spooked: { en: 'Spook', fr: 'Frayeur' },
  paralyzed: { en: 'Paralysis', fr: 'Paralysie' },
  poisoned: { en: 'Poison', fr: 'Poison' },
}

/** In the order that lists of roles follow. */
export const ROLE_LABELS: Record<Role, Localized> = {
  burst: { en: 'Hits harder', fr: 'Frappe plus fort' },
  combo: { en: 'Boosts combos', fr: 'Renforce les combos' },
  clear: { en: 'Clears disruptions', fr: 'Retire des entraves' },
  convert: { en: 'Converts pieces', fr: 'Transforme des cases' },
  status: { en: 'Inflicts a status', fr: 'Inflige un statut' },
  delay: { en: 'Delays disruptions', fr: 'Retarde les entraves' },
  streak: { en: 'Builds a streak', fr: 'Frappe en série' },
  tally: { en: 'Counts icons', fr: 'Compte les icônes' },
  drain: { en: 'Drains HP', fr: 'Draine les PV' },
  eraseOwn: { en: 'Removes own icons', fr: 'Retire ses icônes' },
  megaBoost: { en: 'Speeds up a mega', fr: 'Accélère un méga' },
  cheer: { en: 'Helps the next skill', fr: 'Aide le talent suivant' },
  gamble: { en: 'Random damage', fr: 'Dégâts aléatoires' },
  provoke: { en: 'Provokes the foe', fr: 'Provoque l’adversaire' },
  luck: { en: 'Improves drops', fr: 'Améliore le butin' },
}

export const ROLES = Object.keys(ROLE_LABELS) as Role[]

export const STAGE_KIND_LABELS: Record<StageKind, Localized> = {
  main: { en: 'Main', fr: 'Principal' },
  expert: { en: 'Expert', fr: 'Expert' },
  event: { en: 'Event', fr: 'Événement' },
  special: { en: 'Special', fr: 'Spécial' },
}

/** Main areas have no known French name and keep the English one. */
export const FRENCH_EVENT_AREAS: Partial<Record<string, string>> = {
  Seasonal: 'Saisonnier',
  Monthly: 'Mensuel',
  Weekly: 'Hebdomadaire',
  Daily: 'Quotidien',
  Competition: 'Compétition',
  'Once a day': 'Une fois par jour',
  Challenge: 'Défi',
  Escalation: 'Combat à paliers',
}
