import type { ReactElement } from "react"

import { Screen } from "@/components/ui/screen"

export function QrEditorScreen(): ReactElement {
  return (
    <Screen title="New QR code" leading="close">
      {null}
    </Screen>
  )
}
