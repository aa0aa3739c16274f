import type { FileContents } from "@/services/sharing"

/** Restores the byte order mark that decoding a response may drop. Excel needs it for UTF-8. */
export function createCsvFile(name: string, text: string): FileContents {
  return { name, mimeType: "text/csv", contents: text.replace(/^\uFEFF?/, "\uFEFF") }
}
