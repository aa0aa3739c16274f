import { countUtf8Bytes } from "@/lib/text"

import { formatByteCount } from "../byte-count"
import { createTextResult, type ToolResult } from "../result"

export function createMinifiedResult(source: string, output: string): ToolResult {
  const [sourceBytes, outputBytes] = [countUtf8Bytes(source), countUtf8Bytes(output)]
  const percentage = Math.round((1 - outputBytes / sourceBytes) * 100)
  const note =
    outputBytes < sourceBytes
      ? `${percentage}% smaller: from ${formatByteCount(sourceBytes)} to ${formatByteCount(outputBytes)}.`
      : "There was nothing to remove."
  return createTextResult("code", output, note)
}
