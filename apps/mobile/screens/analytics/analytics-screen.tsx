import type { ReactElement } from "react"

import { Screen } from "@/components/ui/screen"

export function AnalyticsScreen(): ReactElement {
  return (
    <Screen title="Analytics" leading="back">
      {null}
    </Screen>
  )
}
