import type { ReactElement } from "react"

import { Screen } from "@/components/ui/screen"

export function PageDetailScreen(): ReactElement {
  return (
    <Screen title="Page" leading="back">
      {null}
    </Screen>
  )
}
