import { createTextResult, type ToolResult } from "../result"
import { countUtf8Bytes, formatByteCount } from "../text-size"

export function createMinifiedResult(source: string, output: string): ToolResult {
  const [sourceBytes, outputBytes] = [countUtf8Bytes(source), countUtf8Bytes(output)]
  const percentage = Math.round((1 - outputBytes / sourceBytes) * 100)
  const note =
    outputBytes < sourceBytes
      ? `${percentage}% smaller: from ${formatByteCount(sourceBytes)} to ${formatByteCount(outputBytes)}.`
      : "There was nothing to remove."
  return createTextResult("code", output, note)
}
