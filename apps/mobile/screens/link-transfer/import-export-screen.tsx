import type { ReactElement } from "react"

import { ImportSteps } from "@/components/link-transfer/import-steps"
import { TransferOptions } from "@/components/link-transfer/transfer-options"
import { Screen } from "@/components/ui/screen"
import { useLinkImport } from "@/hooks/use-link-transfer"
import type { ScreenProps } from "@/navigation/routes"

export function ImportExportScreen({ navigation }: ScreenProps<"ImportExport">): ReactElement {
  const linkImport = useLinkImport()
  const { file, submission, chooseFile } = linkImport
  const importTitle = submission.isSuccess ? "Import report" : "Import preview"
  return (
    <Screen title={file ? importTitle : "Import and export"} leading="back">
      {file ? (
        <ImportSteps
          file={file}
          linkImport={linkImport}
          onViewLinks={() =>
            navigation.popTo("Main", { screen: "Tabs", params: { screen: "Links" } })
          }
        />
      ) : (
        <TransferOptions onChooseFile={chooseFile} />
      )}
    </Screen>
  )
}
