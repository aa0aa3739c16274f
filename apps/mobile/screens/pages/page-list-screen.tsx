import type { ReactElement } from "react"

import { Screen } from "@/components/ui/screen"

export function PageListScreen(): ReactElement {
  return (
    <Screen title="Pages" leading="menu">
      {null}
    </Screen>
  )
}
