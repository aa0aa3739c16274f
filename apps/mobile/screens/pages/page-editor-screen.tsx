import type { ReactElement } from "react"

import { Screen } from "@/components/ui/screen"

export function PageEditorScreen(): ReactElement {
  return (
    <Screen title="New page" leading="close">
      {null}
    </Screen>
  )
}
