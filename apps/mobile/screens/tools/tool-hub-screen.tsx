import type { ReactElement } from "react"

import { Screen } from "@/components/ui/screen"

export function ToolHubScreen(): ReactElement {
  return (
    <Screen title="Tools" leading="menu">
      {null}
    </Screen>
  )
}
