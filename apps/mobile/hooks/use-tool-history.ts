import { addEntry, createScanEntry, type HistoryEntry } from "@/lib/tools/history"
import type { ToolId } from "@/lib/tools/registry"

import { useStoredValue } from "./use-stored-value"
import { useToast } from "./use-toast"

type ToolHistory = {
  /** Newest first. */
  entries: HistoryEntry[]
  /** Ignores null, which stands for a run that must not be stored. */
  recordEntry: (entry: HistoryEntry | null) => void
  clearEntries: () => void
}

export function useToolHistory(toolId: ToolId): ToolHistory {
  const { value, setValue } = useStoredValue<HistoryEntry[]>(`user:tool-history:${toolId}`)
  const { showError } = useToast()
  const entries = value ?? []

  function storeEntries(newEntries: HistoryEntry[] | null): void {
    setValue(newEntries).catch(() => showError("The history couldn’t be saved."))
  }

  return {
    entries,
    recordEntry: (entry) => void (entry && storeEntries(addEntry(entries, entry))),
    clearEntries: () => storeEntries(null),
  }
}

/** Adds a scanned code to the QR reader's history, unless it holds a password. */
export function useScanRecorder(): (text: string) => void {
  const { recordEntry } = useToolHistory("qr-reader")
  return (text) => recordEntry(createScanEntry(text, new Date()))
}
