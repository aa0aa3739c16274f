import { v4 } from "uuid"

import { createTextResult, type ToolResult } from "../result"
import type { ToolContext } from "../tool"

export function generateUuids(
  { count, isUppercase }: { count: number; isUppercase: boolean },
  { getRandomBytes }: ToolContext,
): ToolResult {
  const text = Array.from({ length: count }, () => v4({ random: getRandomBytes(16) })).join("\n")
  return createTextResult("code", isUppercase ? text.toUpperCase() : text)
}
