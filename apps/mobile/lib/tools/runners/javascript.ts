import { minify_sync } from "terser"

import { formatPosition, InputError } from "../input-error"
import type { ToolResult } from "../result"
import { createMinifiedResult } from "./minified-result"

type ParseError = Error & { line: number; col: number }

export function minifyJavaScript(values: { text: string; shortensNames: boolean }): ToolResult {
  try {
    const { code = "" } = minify_sync(values.text, {
      mangle: values.shortensNames,
      // The compressor takes several times as long as the rest, on the UI's thread.
      compress: false,
    })
    return createMinifiedResult(values.text, code)
  } catch (error) {
    const { message, line, col } = error as Partial<ParseError>
    if (line === undefined || col === undefined) throw error
    throw new InputError("text", `${message} at ${formatPosition(line, col + 1)}`)
  }
}
