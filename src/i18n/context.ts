import { createContext, useContext } from 'react'

import type { Language } from '../types/language'
import { DICTIONARIES, type Dictionary } from './dictionaries'

export const LanguageContext = createContext<Language>('en')

export function useLanguage(): Language {
  return useContext(LanguageContext)
}

export function useDictionary(): Dictionary {
  return DICTIONARIES[useLanguage()]
}
