import { decodeHTML, encodeNonAsciiHTML, escapeUTF8 } from "entities"

import { createTextResult, type ToolResult } from "../result"

type Values = { mode: "encode" | "decode"; text: string; escapesNonAscii: boolean }

export function convertEntities({ mode, text, escapesNonAscii }: Values): ToolResult {
  if (mode === "decode") return createTextResult("text", decodeHTML(text))
  if (!escapesNonAscii) return createTextResult("code", escapeUTF8(text))
  // HTML reads references to U+0080 through U+009F as Windows-1252, so those stay literal.
  return createTextResult(
    "code",
    text.replace(/[^\x80-\x9f]+/g, (run) => encodeNonAsciiHTML(run)),
  )
}
