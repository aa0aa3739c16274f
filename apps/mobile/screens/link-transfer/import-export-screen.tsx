import type { ReactElement } from "react"

import { Screen } from "@/components/ui/screen"

export function ImportExportScreen(): ReactElement {
  return (
    <Screen title="Import and export" leading="back">
      {null}
    </Screen>
  )
}
