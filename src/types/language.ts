export const LANGUAGES = ['en', 'fr'] as const
export type Language = (typeof LANGUAGES)[number]

export type Localized = Readonly<Record<Language, string>>

/** A bundled record with an official name in both languages. */
export interface Named {
  name: string
  nameFr: string
}
