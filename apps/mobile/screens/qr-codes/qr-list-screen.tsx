import type { ReactElement } from "react"

import { Screen } from "@/components/ui/screen"

export function QrListScreen(): ReactElement {
  return (
    <Screen title="QR codes" leading="menu">
      {null}
    </Screen>
  )
}
