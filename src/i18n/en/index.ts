import { common } from './common'
import { creatures } from './creatures'
import { disruptions } from './disruptions'
import { finder } from './finder'
import { guide } from './guide'
import { megas } from './megas'
import { more } from './more'
import { search } from './search'
import { skills } from './skills'
import { stages } from './stages'
import { storage } from './storage'
import { teams } from './teams'

export const en = {
  common,
  creatures,
  disruptions,
  finder,
  guide,
  megas,
  more,
  search,
  skills,
  stages,
  storage,
  teams,
}
