import slugify from "slugify"

import { InputError } from "../input-error"
import { createTextResult, type ToolResult } from "../result"

/** Transliterates the scripts that slugify knows, and keeps the letters of the others. */
export function generateSlug({ text, separator }: { text: string; separator: string }): ToolResult {
  const transliteration = slugify(text, { lower: true, remove: /['’]/g })
  const words = transliteration.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu)
  if (!words) throw new InputError("text", "Include at least one letter or number")
  return createTextResult("code", words.join(separator))
}
