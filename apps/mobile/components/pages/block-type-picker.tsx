import type { ReactElement } from "react"

import { IconTile, ListGroup, ListRow } from "@/components/ui/list"
import type { BlockType } from "@/lib/pages/block-schema"
import { BLOCK_NAMES } from "@/lib/pages/blocks"

import { BLOCK_ICONS } from "./block-icons"

const DESCRIPTIONS: Record<BlockType, string> = {
  link_button: "Send people to any web address",
  heading: "Start a new section",
  text: "A bio, a note or opening hours",
  image: "A photo or poster, with a link if you like",
  social_icons: "Your profiles in one row",
  video_embed: "YouTube, Vimeo, Spotify and more",
  contact: "Details that people can save to their phone",
  divider: "A line between blocks",
}

export function BlockTypePicker({ onPick }: { onPick: (type: BlockType) => void }): ReactElement {
  return (
    <ListGroup>
      {(Object.keys(DESCRIPTIONS) as BlockType[]).map((type) => (
        <ListRow
          key={type}
          label={BLOCK_NAMES[type]}
          description={DESCRIPTIONS[type]}
          leading={<IconTile icon={BLOCK_ICONS[type]} />}
          trailing={null}
          onPress={() => onPick(type)}
        />
      ))}
    </ListGroup>
  )
}
