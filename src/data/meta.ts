import type { DataMeta } from '../types/game'
import record from './json/meta.json'

export const DATA_META: DataMeta = record
