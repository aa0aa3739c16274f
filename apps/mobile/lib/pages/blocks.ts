// Creating, converting and describing the editor's blocks.
import { formatQuantity, formatUrl } from "@/lib/format"
import type { Schemas } from "@/services/api/types"

import { type BlockData, blockSchema, type BlockType, type BlockValues } from "./block-schema"
import { getEmbedProvider } from "./embeds"

export type SavedBlock = Schemas["PageResponse"]["blocks"][number]
export type BlockVisibility = "visible" | "hidden" | "scheduled" | "ended"

export const BLOCK_NAMES: Record<BlockType, string> = {
  link_button: "Link button",
  heading: "Heading",
  text: "Text",
  image: "Image",
  social_icons: "Social icons",
  video_embed: "Video or music",
  contact: "Contact",
  divider: "Divider",
}

const BLANK_DATA: { [Type in BlockType]: BlockData<Type> } = {
  heading: { text: "" },
  text: { text: "" },
  link_button: { label: "", url: "" },
  image: { path: "", alt: "", url: "" },
  social_icons: { profiles: [] },
  divider: {},
  video_embed: { url: "", title: "" },
  contact: {
    name: "",
    job_title: "",
    organization: "",
    phone: "",
    email: "",
    website: "",
    address: "",
  },
}

export function createBlock<Type extends BlockType>(
  id: string,
  type: Type,
  data: Partial<BlockData<Type>> = {},
): BlockValues {
  const visibility = { hidden: false, start_at: null, end_at: null }
  return { id, type, data: { ...BLANK_DATA[type], ...data }, ...visibility } as BlockValues
}

/** Converts the API's block to the form's, in which an absent text is "". */
export function convertToBlockValues(block: SavedBlock): BlockValues {
  const data =
    block.type === "social_icons"
      ? { profiles: block.data.profiles.map(removeMailtoScheme) }
      : Object.fromEntries(Object.entries(block.data ?? {}).filter(([, value]) => value !== null))
  return {
    ...createBlock(block.id!, block.type, data),
    hidden: block.hidden ?? false,
    start_at: block.start_at ?? null,
    end_at: block.end_at ?? null,
  }
}

function removeMailtoScheme({ network, url }: Schemas["SocialProfile"]): Schemas["SocialProfile"] {
  return { network, url: url.startsWith("mailto:") ? decodeURIComponent(url.slice(7)) : url }
}

/** True when nothing has been entered. A divider has nothing to enter, so it is never blank. */
export function isBlockBlank(block: BlockValues): boolean {
  return block.type !== "divider" && Object.values(block.data).every((value) => value.length === 0)
}

/** Returns the user's text for the first thing that keeps `block` from being saved. */
export function getBlockProblem(block: BlockValues): string | undefined {
  return blockSchema.safeParse(block).error?.issues[0]?.message
}

export function getBlockVisibility(block: BlockValues, now: Date): BlockVisibility {
  if (block.hidden) return "hidden"
  if (block.start_at && now < new Date(block.start_at)) return "scheduled"
  if (block.end_at && now > new Date(block.end_at)) return "ended"
  return "visible"
}

/** Returns the two lines of a block's row. */
export function describeBlock(block: BlockValues): { title: string; subtitle: string } {
  const name = BLOCK_NAMES[block.type]
  const describeByLabel = (label: string, kind: string = name) =>
    label.trim() ? { title: label.trim(), subtitle: kind } : { title: name, subtitle: "" }

  switch (block.type) {
    case "heading":
      return describeByLabel(block.data.text)
    case "text":
      return { title: name, subtitle: block.data.text.replace(/\s+/g, " ") }
    case "link_button":
      return describeByLabel(block.data.label)
    case "image":
      return describeByLabel(block.data.alt)
    case "social_icons":
      return { title: name, subtitle: formatQuantity(block.data.profiles.length, "profile") }
    case "divider":
      return { title: name, subtitle: "" }
    case "video_embed": {
      const { title, url } = block.data
      return describeByLabel(title || formatUrl(url), getEmbedProvider(url) ?? name)
    }
    case "contact":
      return describeByLabel(block.data.name)
  }
}
