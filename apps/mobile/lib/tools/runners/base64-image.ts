import { fromByteArray } from "base64-js"

import { formatByteCount } from "../byte-count"
import type { InputImage } from "../fields"
import { InputError } from "../input-error"
import { createTextResult, type ToolResult } from "../result"
import { parseBase64 } from "./byte-encodings"

const HEADER_BYTE_COUNT = 512
// The patterns match a file's first bytes, read as Latin-1.
const IMAGE_FORMATS = [
  { name: "PNG", mimeType: "image/png", pattern: /^\x89PNG/ },
  { name: "JPEG", mimeType: "image/jpeg", pattern: /^\xff\xd8\xff/ },
  { name: "GIF", mimeType: "image/gif", pattern: /^GIF8[79]a/ },
  { name: "WebP", mimeType: "image/webp", pattern: /^RIFF.{4}WEBP/s },
  { name: "AVIF", mimeType: "image/avif", pattern: /^.{4}ftypavi[fs]/s },
  { name: "HEIC", mimeType: "image/heic", pattern: /^.{4}ftyp(hei[cx]|m[is]f1)/s },
  { name: "SVG", mimeType: "image/svg+xml", pattern: /<svg[\s>]/ },
]

export async function encodeImage({ image }: { image: InputImage }): Promise<ToolResult> {
  const { dataUrl, label } = describeImage("image", await image.readBytes())
  const note = `${label}, or ${formatByteCount(dataUrl.length)} as text. It keeps the photo’s metadata, including any location.`
  return createTextResult("code", dataUrl, note)
}

export function decodeImage({ text }: { text: string }): ToolResult {
  // The prefix becomes spaces, so that error positions still refer to the input.
  const base64 = text.replace(/^\s*data:[^,]*,/i, (prefix) => prefix.replace(/\S/g, " "))
  const { dataUrl, label } = describeImage("text", parseBase64(base64))
  return { text: dataUrl, blocks: [{ kind: "image", label, dataUrl }] }
}

function describeImage(fieldName: string, bytes: Uint8Array): { dataUrl: string; label: string } {
  const header = String.fromCharCode(...bytes.subarray(0, HEADER_BYTE_COUNT))
  const format = IMAGE_FORMATS.find(({ pattern }) => pattern.test(header))
  if (!format) {
    throw new InputError(fieldName, "This isn’t a PNG, JPEG, GIF, WebP, AVIF, HEIC or SVG image")
  }
  return {
    dataUrl: `data:${format.mimeType};base64,${fromByteArray(bytes)}`,
    label: `${format.name}, ${formatByteCount(bytes.length)}`,
  }
}
