import type { Language, Named } from '../types/language'

export function nameIn(record: Named, language: Language): string {
  return language === 'fr' ? record.nameFr : record.name
}

/** "Ninetales (Alola Form)" is the species Ninetales in the form Alola Form. */
export function splitName(name: string): { species: string; form: string | null } {
  const bracket = name.indexOf(' (')
  return bracket < 0
    ? { species: name, form: null }
    : { species: name.slice(0, bracket), form: name.slice(bracket + 2, -1) }
}

export function paddedNumber(listNumber: number): string {
  return String(listNumber).padStart(3, '0')
}

/** The two letters of a portrait. */
export function initialsOf(name: string): string {
  return name.replace('. ', '').slice(0, 2)
}
