import type { Stage } from '../types/stage'
import { createCatalogue } from './catalogue'
import records from './json/stages.json'

export const stages = createCatalogue(records as Stage[])
