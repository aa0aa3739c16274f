import type { ReactElement } from "react"

import { Screen } from "@/components/ui/screen"

export function QrReaderScreen(): ReactElement {
  return (
    <Screen title="Scan" leading="back">
      {null}
    </Screen>
  )
}
