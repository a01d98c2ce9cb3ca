import type { Skill } from '../types/skill'
import { createCatalogue } from './catalogue'
import records from './json/skills.json'

export const skills = createCatalogue(records as Skill[])
