import { MD5, WordArray } from "crypto-es"

import { createTextResult, type ToolResult } from "../result"

export function hashText({ text }: { text: string }): ToolResult {
  const digest = MD5(WordArray.create(new TextEncoder().encode(text))).toString()
  return createTextResult("code", digest, "MD5 suits checksums. For passwords, use bcrypt.")
}
