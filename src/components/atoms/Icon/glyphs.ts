import ArchiveRestore from 'lucide-react-native/icons/archive-restore'
import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import BookOpen from 'lucide-react-native/icons/book-open'
import Bookmark from 'lucide-react-native/icons/bookmark'
import Box from 'lucide-react-native/icons/box'
import Bug from 'lucide-react-native/icons/bug'
import Check from 'lucide-react-native/icons/check'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import CircleDashed from 'lucide-react-native/icons/circle-dashed'
import CircleDot from 'lucide-react-native/icons/circle-dot'
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark'
import Cloud from 'lucide-react-native/icons/cloud'
import Coins from 'lucide-react-native/icons/coins'
import Copy from 'lucide-react-native/icons/copy'
import Crosshair from 'lucide-react-native/icons/crosshair'
import Crown from 'lucide-react-native/icons/crown'
import Droplet from 'lucide-react-native/icons/droplet'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Eraser from 'lucide-react-native/icons/eraser'
import Eye from 'lucide-react-native/icons/eye'
import Feather from 'lucide-react-native/icons/feather'
import FileUp from 'lucide-react-native/icons/file-up'
import Flame from 'lucide-react-native/icons/flame'
import FlaskConical from 'lucide-react-native/icons/flask-conical'
import Gem from 'lucide-react-native/icons/gem'
import Ghost from 'lucide-react-native/icons/ghost'
import HandFist from 'lucide-react-native/icons/hand-fist'
import Info from 'lucide-react-native/icons/info'
import Leaf from 'lucide-react-native/icons/leaf'
import List from 'lucide-react-native/icons/list'
import MapIcon from 'lucide-react-native/icons/map'
import MapPinOff from 'lucide-react-native/icons/map-pin-off'
import Minus from 'lucide-react-native/icons/minus'
import Moon from 'lucide-react-native/icons/moon'
import Mountain from 'lucide-react-native/icons/mountain'
import Pencil from 'lucide-react-native/icons/pencil'
import Plus from 'lucide-react-native/icons/plus'
import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock'
import Search from 'lucide-react-native/icons/search'
import SearchX from 'lucide-react-native/icons/search-x'
import Share from 'lucide-react-native/icons/share'
import Shield from 'lucide-react-native/icons/shield'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal'
import Snowflake from 'lucide-react-native/icons/snowflake'
import Sparkles from 'lucide-react-native/icons/sparkles'
import Square from 'lucide-react-native/icons/square'
import SquareCheck from 'lucide-react-native/icons/square-check'
import Star from 'lucide-react-native/icons/star'
import Stone from 'lucide-react-native/icons/stone'
import Trash from 'lucide-react-native/icons/trash'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import User from 'lucide-react-native/icons/user'
import UserX from 'lucide-react-native/icons/user-x'
import Users from 'lucide-react-native/icons/users'
import X from 'lucide-react-native/icons/x'
import Zap from 'lucide-react-native/icons/zap'

/** Types, then the pieces of a board, then the app's own signs. */
export const GLYPHS = {
  normal: CircleDot,
  fire: Flame,
  water: Droplet,
  grass: Leaf,
  electric: Zap,
  ice: Snowflake,
  fighting: HandFist,
  poison: FlaskConical,
  ground: Mountain,
  flying: Feather,
  psychic: Eye,
  bug: Bug,
  rock: Gem,
  ghost: Ghost,
  dragon: Crown,
  dark: Moon,
  steel: Shield,
  fairy: Sparkles,

  'piece-rock': Stone,
  'piece-block': Box,
  'piece-barrier': Snowflake,
  'piece-cloud': Cloud,
  'piece-foreign': UserX,
  'piece-support': User,
  'piece-coin': Coins,
  'piece-erase': Eraser,
  'piece-reset': RotateCcw,

  add: Plus,
  subtract: Minus,
  back: ArrowLeft,
  up: ArrowUp,
  down: ArrowDown,
  previous: ChevronLeft,
  next: ChevronRight,
  unfold: ChevronDown,
  fold: ChevronUp,
  close: X,
  check: Check,
  ticked: SquareCheck,
  unticked: Square,
  search: Search,
  noResult: SearchX,
  filters: SlidersHorizontal,
  star: Star,
  caught: CircleCheck,
  uncaught: CircleDashed,
  saved: Bookmark,
  recent: RotateCcwClock,
  help: CircleQuestionMark,
  info: Info,
  warning: TriangleAlert,
  edit: Pencil,
  delete: Trash,
  duplicate: Copy,
  swap: ArrowLeftRight,
  creatures: List,
  finder: Crosshair,
  teams: Users,
  stages: MapIcon,
  more: Ellipsis,
  skills: BookOpen,
  import: FileUp,
  export: Share,
  restore: ArchiveRestore,
  privacy: ShieldCheck,
  lost: MapPinOff,
}
