import { useNavigation } from "@react-navigation/native"
import ScanLine from "lucide-react-native/icons/scan-line"
import { type ReactElement, useState } from "react"

import { Button } from "@/components/ui/button"
import { EmptyState } from "@/components/ui/empty-state"
import type { HistoryEntry } from "@/lib/tools/history"
import type { ToolId } from "@/lib/tools/registry"
import type { ScannerTool } from "@/lib/tools/tool"

import { HistorySection } from "./history-section"
import { ResultSection } from "./result-section"
import { ToolLayout } from "./tool-layout"

/** Opens the QR reader, and lists what it has scanned. */
export function ScannerLauncher({ tool }: { tool: ScannerTool<ToolId> }): ReactElement {
  const navigation = useNavigation()
  const [entry, setEntry] = useState<HistoryEntry | null>(null)
  return (
    <ToolLayout
      inputs={
        <EmptyState
          icon={ScanLine}
          title="Read any QR code"
          message="Use the camera or a photo. Wi-Fi codes are never kept in the history."
        >
          <Button label="Scan a code" onPress={() => navigation.navigate("QrReader")} />
        </EmptyState>
      }
      output={entry?.result && <ResultSection result={entry.result} savedAt={entry.at} />}
      resultKey={entry?.at}
      history={<HistorySection toolId={tool.id} onSelect={setEntry} />}
    />
  )
}
