import { common } from './common'
import { creatures } from './creatures'
import { effects } from './effects'
import { finder } from './finder'
import { guide } from './guide'
import { more } from './more'
import { search } from './search'
import { stages } from './stages'
import { teams } from './teams'

export const en = { common, creatures, search, finder, teams, stages, guide, effects, more }
