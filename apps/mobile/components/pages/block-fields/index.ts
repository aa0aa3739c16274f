import type { ComponentType } from "react"

import type { BlockType } from "@/lib/pages/block-schema"

import {
  DividerFields,
  HeadingFields,
  ImageFields,
  LinkButtonFields,
  TextFields,
} from "./basic-fields"
import { ContactFields } from "./contact-fields"
import type { BlockFieldsProps } from "./props"
import { SocialIconsFields } from "./social-icons-fields"
import { VideoEmbedFields } from "./video-embed-fields"

export const BLOCK_FIELDS: Record<BlockType, ComponentType<BlockFieldsProps>> = {
  heading: HeadingFields,
  text: TextFields,
  link_button: LinkButtonFields,
  image: ImageFields,
  social_icons: SocialIconsFields,
  divider: DividerFields,
  video_embed: VideoEmbedFields,
  contact: ContactFields,
}
