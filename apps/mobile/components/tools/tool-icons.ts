import type { LucideIcon } from "lucide-react-native"
import Activity from "lucide-react-native/icons/activity"
import Ampersand from "lucide-react-native/icons/ampersand"
import Archive from "lucide-react-native/icons/archive"
import Binary from "lucide-react-native/icons/binary"
import BookUser from "lucide-react-native/icons/book-user"
import Braces from "lucide-react-native/icons/braces"
import Building2 from "lucide-react-native/icons/building-2"
import Camera from "lucide-react-native/icons/camera"
import CaseSensitive from "lucide-react-native/icons/case-sensitive"
import CodeXml from "lucide-react-native/icons/code-xml"
import Cpu from "lucide-react-native/icons/cpu"
import Database from "lucide-react-native/icons/database"
import Dices from "lucide-react-native/icons/dices"
import FileCode from "lucide-react-native/icons/file-code"
import FileText from "lucide-react-native/icons/file-text"
import FingerprintPattern from "lucide-react-native/icons/fingerprint-pattern"
import Globe from "lucide-react-native/icons/globe"
import Hash from "lucide-react-native/icons/hash"
import Image from "lucide-react-native/icons/image"
import ImageDown from "lucide-react-native/icons/image-down"
import KeyRound from "lucide-react-native/icons/key-round"
import Link2 from "lucide-react-native/icons/link-2"
import ListMinus from "lucide-react-native/icons/list-minus"
import ListTree from "lucide-react-native/icons/list-tree"
import LockKeyhole from "lucide-react-native/icons/lock-keyhole"
import Mail from "lucide-react-native/icons/mail"
import MapPin from "lucide-react-native/icons/map-pin"
import Megaphone from "lucide-react-native/icons/megaphone"
import MessageCircle from "lucide-react-native/icons/message-circle"
import MonitorSmartphone from "lucide-react-native/icons/monitor-smartphone"
import Paintbrush from "lucide-react-native/icons/paintbrush"
import Palette from "lucide-react-native/icons/palette"
import Percent from "lucide-react-native/icons/percent"
import Pilcrow from "lucide-react-native/icons/pilcrow"
import Route from "lucide-react-native/icons/route"
import ScanLine from "lucide-react-native/icons/scan-line"
import Server from "lucide-react-native/icons/server"
import ShieldAlert from "lucide-react-native/icons/shield-alert"
import ShieldCheck from "lucide-react-native/icons/shield-check"
import Split from "lucide-react-native/icons/split"
import Tags from "lucide-react-native/icons/tags"
import Tally5 from "lucide-react-native/icons/tally-5"
import Timer from "lucide-react-native/icons/timer"
import Unlink from "lucide-react-native/icons/unlink"
import Volume2 from "lucide-react-native/icons/volume-2"

import type { ToolId } from "@/lib/tools/registry"

export const TOOL_ICONS: Record<ToolId, LucideIcon> = {
  dns: Server,
  ip: MapPin,
  ssl: ShieldCheck,
  whois: BookUser,
  redirects: Route,
  ping: Activity,
  headers: ListTree,
  hosting: Building2,
  "safe-url": ShieldAlert,
  meta: Tags,
  cache: Archive,
  thumbnail: ImageDown,
  base64: Binary,
  "base64-image": Image,
  "url-encoder": Percent,
  "url-decoder": Unlink,
  "html-entities": Ampersand,
  md5: FingerprintPattern,
  binary: Cpu,
  hex: Hash,
  idn: Globe,
  color: Palette,
  case: CaseSensitive,
  utm: Megaphone,
  whatsapp: MessageCircle,
  mailto: Mail,
  "video-timestamp": Timer,
  password: KeyRound,
  bcrypt: LockKeyhole,
  uuid: Dices,
  slug: Link2,
  "lorem-ipsum": Pilcrow,
  json: Braces,
  markdown: FileText,
  "html-minifier": CodeXml,
  "css-minifier": Paintbrush,
  "js-minifier": FileCode,
  sql: Database,
  "character-counter": Tally5,
  "duplicate-lines": ListMinus,
  "url-parser": Split,
  "user-agent": MonitorSmartphone,
  "qr-reader": ScanLine,
  "text-to-speech": Volume2,
  exif: Camera,
}
