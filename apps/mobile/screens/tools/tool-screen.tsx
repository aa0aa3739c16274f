import type { ReactElement } from "react"

import { Screen } from "@/components/ui/screen"

export function ToolScreen(): ReactElement {
  return (
    <Screen title="Tool" leading="back">
      {null}
    </Screen>
  )
}
