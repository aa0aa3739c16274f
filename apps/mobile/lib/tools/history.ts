import { countUtf8Bytes, truncateText } from "@/lib/text"

import { type FieldValues, KILOBYTE } from "./fields"
import { listVisibleFields } from "./form"
import type { ToolResult } from "./result"
import type { FormTool } from "./tool"

export const MAX_ENTRY_COUNT = 20
const MAX_TITLE_LENGTH = 60
// With the titles, 43 full histories take about 2 MB of the 6 MB that Android gives AsyncStorage.
const MAX_ENTRY_BYTES = 8 * KILOBYTE
const MAX_HISTORY_BYTES = 40 * KILOBYTE
// Wi-Fi codes, one-time-password secrets, and URLs with credentials.
const SECRET_CODE_PATTERN = /^\s*(wifi:|otpauth|[a-z]+:\/\/[^/\s:]*:[^/\s]*@)/i

/** An entry that does not fit loses its `result` first, then its `values`. */
export type HistoryEntry = { at: string; title: string; values?: FieldValues; result?: ToolResult }

/** Returns null for a run that must not be stored. */
export function createRunEntry(
  tool: FormTool,
  values: FieldValues,
  result: ToolResult,
  time: Date,
): HistoryEntry | null {
  if (tool.handlesPasswords || result.containsPassword) return null
  const [name, field] =
    listVisibleFields(tool.fields, values.mode).find(
      ([, { kind }]) => kind === "text" || kind === "image",
    ) ?? []
  const input = name === undefined ? result.text : values[name]
  const title = createTitle(typeof input === "object" ? (input?.name ?? "") : String(input))
  // A picked image is a temporary file, so its run keeps the result alone.
  const storedValues = field?.kind === "image" ? undefined : values
  return { at: time.toISOString(), title, values: storedValues, result }
}

/** Returns null for a code that holds a password. */
export function createScanEntry(text: string, time: Date): HistoryEntry | null {
  if (SECRET_CODE_PATTERN.test(text)) return null
  const kind = /^https?:\/\/\S+$/i.test(text) ? "link" : "text"
  return { at: time.toISOString(), title: createTitle(text), result: { text, blocks: [{ kind }] } }
}

/** Returns the newest entries first, within the count and size limits. */
export function addEntry(entries: HistoryEntry[], newEntry: HistoryEntry): HistoryEntry[] {
  let remainingBytes = MAX_HISTORY_BYTES
  return [newEntry, ...entries].slice(0, MAX_ENTRY_COUNT).map((entry) => {
    const { at, title, values } = entry
    for (const candidate of [entry, { at, title, values }]) {
      const byteCount = countUtf8Bytes(JSON.stringify(candidate))
      if (byteCount > Math.min(remainingBytes, MAX_ENTRY_BYTES)) continue
      remainingBytes -= byteCount
      return candidate
    }
    return { at, title }
  })
}

function createTitle(text: string): string {
  return truncateText(text.trim(), MAX_TITLE_LENGTH).replace(/\s+/g, " ") || "Blank text"
}
