import { isToday } from "date-fns/isToday"
import { isYesterday } from "date-fns/isYesterday"
import History from "lucide-react-native/icons/history"
import { type ReactElement, useState } from "react"

import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { ListGroup, ListRow, Section } from "@/components/ui/list"
import { useToolHistory } from "@/hooks/use-tool-history"
import { formatDay, formatTime } from "@/lib/format"
import type { HistoryEntry } from "@/lib/tools/history"
import type { ToolId } from "@/lib/tools/registry"

type HistorySectionProps = {
  toolId: ToolId
  disabled?: boolean
  onSelect: (entry: HistoryEntry) => void
}

export function HistorySection({
  toolId,
  disabled = false,
  onSelect,
}: HistorySectionProps): ReactElement | null {
  const { entries, clearEntries } = useToolHistory(toolId)
  const [isConfirming, setIsConfirming] = useState(false)
  if (entries.length === 0) return null

  return (
    <Section
      title="History"
      action={disabled ? undefined : { label: "Clear", onPress: () => setIsConfirming(true) }}
    >
      <ListGroup>
        {entries.map((entry, index) => {
          const hasDetails = Boolean(entry.values ?? entry.result)
          return (
            <ListRow
              key={index}
              icon={History}
              label={entry.title}
              labelLineCount={1}
              description={hasDetails ? undefined : "Too large to keep"}
              value={formatRunTime(new Date(entry.at))}
              disabled={disabled}
              onPress={hasDetails ? () => onSelect(entry) : undefined}
            />
          )
        })}
      </ListGroup>
      {isConfirming && (
        <ConfirmDialog
          title="Clear the history?"
          message="This tool’s earlier runs are removed from your phone."
          confirmLabel="Clear history"
          onCancel={() => setIsConfirming(false)}
          onConfirm={() => {
            setIsConfirming(false)
            clearEntries()
          }}
        />
      )}
    </Section>
  )
}

function formatRunTime(date: Date): string {
  if (isToday(date)) return formatTime(date)
  return isYesterday(date) ? "Yesterday" : formatDay(date)
}
