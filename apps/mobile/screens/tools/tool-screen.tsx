import type { ReactElement } from "react"

import { FavoriteButton } from "@/components/tools/favorite-button"
import { ScannerLauncher } from "@/components/tools/scanner-launcher"
import { ToolForm } from "@/components/tools/tool-form"
import { Screen } from "@/components/ui/screen"
import { getTool } from "@/lib/tools/registry"
import type { ScreenProps } from "@/navigation/routes"

export function ToolScreen({ route }: ScreenProps<"Tool">): ReactElement {
  const tool = getTool(route.params.toolId)
  return (
    <Screen title={tool.name} leading="back" actions={<FavoriteButton toolId={tool.id} />}>
      {tool.kind === "form" ? (
        <ToolForm key={tool.id} tool={tool} />
      ) : (
        <ScannerLauncher tool={tool} />
      )}
    </Screen>
  )
}
