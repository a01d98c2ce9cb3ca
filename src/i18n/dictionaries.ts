import type { Language } from '../types/language'
import { en } from './en'
import { fr } from './fr'

export type Dictionary = typeof en

export const DICTIONARIES: Record<Language, Dictionary> = { en, fr }
