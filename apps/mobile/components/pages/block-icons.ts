import type { LucideIcon } from "lucide-react-native"
import AtSign from "lucide-react-native/icons/at-sign"
import ContactRound from "lucide-react-native/icons/contact-round"
import Heading from "lucide-react-native/icons/heading"
import Image from "lucide-react-native/icons/image"
import Minus from "lucide-react-native/icons/minus"
import MousePointerClick from "lucide-react-native/icons/mouse-pointer-click"
import Play from "lucide-react-native/icons/play"
import Type from "lucide-react-native/icons/type"

import type { BlockType } from "@/lib/pages/block-schema"

export const BLOCK_ICONS: Record<BlockType, LucideIcon> = {
  heading: Heading,
  text: Type,
  link_button: MousePointerClick,
  image: Image,
  social_icons: AtSign,
  divider: Minus,
  video_embed: Play,
  contact: ContactRound,
}
