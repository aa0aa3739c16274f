import { describeOffset, InputError } from "../input-error"
import { createTextResult, type ToolResult } from "../result"

export function encodeUrl(values: { text: string; keepsDelimiters: boolean }): ToolResult {
  if (values.keepsDelimiters) return createTextResult("code", encodeURI(values.text))
  // RFC 3986 reserves these five, which encodeURIComponent leaves as they are.
  const encodedText = encodeURIComponent(values.text).replace(
    /[!'()*]/g,
    (character) => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
  )
  return createTextResult("code", encodedText)
}

export function decodeUrl({
  text,
  isPlusSpace,
}: {
  text: string
  isPlusSpace: boolean
}): ToolResult {
  const malformedOffset = text.search(/%(?![\da-f]{2})/i)
  if (malformedOffset !== -1) {
    const position = describeOffset(text, malformedOffset)
    throw new InputError("text", `“%” at ${position} needs two hex digits after it`)
  }
  const source = isPlusSpace ? text.replace(/\+/g, " ") : text
  const decodedText = source.replace(/%[%\da-f]+/gi, (escapes: string, offset: number) => {
    try {
      return decodeURIComponent(escapes)
    } catch {
      throw new InputError("text", `The codes from ${describeOffset(text, offset)} aren’t UTF-8`)
    }
  })
  return createTextResult("text", decodedText)
}
