import type { PageControl } from "@/lib/pages/page-form"
import type { TapTarget } from "@/lib/pages/taps"

export type BlockFieldsProps = {
  control: PageControl
  name: `blocks.${number}.data`
  /** Focuses the first field. */
  isNew: boolean
  /** This block's tap counts. */
  tapTargets: TapTarget[]
}
