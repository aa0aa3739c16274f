import type { Schemas } from "@/services/api/types"

import { convertToBlockValues, describeBlock, type SavedBlock } from "./blocks"
import { SOCIAL_NETWORKS, type SocialNetwork } from "./social-networks"

/** The all-time taps on one button, linked image or social icon of the saved page. */
export type TapTarget = {
  blockId: string
  /** Set for a social icon. */
  network?: SocialNetwork
  label: string
  tapCount: number
}

/** Lists what can be tapped, in page order. A button keeps its taps when its address changes. */
export function listTapTargets(
  blocks: SavedBlock[],
  totals: Schemas["PageTapCount"][],
): TapTarget[] {
  return blocks.flatMap((block): TapTarget[] => {
    const blockId = block.id!
    const blockTotals = totals.filter((total) => total.block_id === blockId)
    if (block.type === "social_icons") {
      return block.data.profiles.map(({ network, url }) => ({
        blockId,
        network,
        label: SOCIAL_NETWORKS[network].name,
        tapCount: blockTotals.find((total) => total.destination_url === url)?.tap_count ?? 0,
      }))
    }
    const isLink = block.type === "link_button" || (block.type === "image" && block.data.url)
    if (!isLink) return []
    const label = describeBlock(convertToBlockValues(block)).title
    const tapCount = blockTotals.reduce((sum, total) => sum + total.tap_count, 0)
    return [{ blockId, label, tapCount }]
  })
}

export function sumTaps(targets: TapTarget[]): number {
  return targets.reduce((sum, target) => sum + target.tapCount, 0)
}
