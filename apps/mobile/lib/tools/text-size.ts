import { formatCount, formatQuantity } from "@/lib/format"

import { KILOBYTE, MEGABYTE } from "./fields"

export function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length
}

export function formatByteCount(byteCount: number): string {
  if (byteCount < KILOBYTE) return formatQuantity(byteCount, "byte")
  const [unitSize, unit] = byteCount < MEGABYTE ? [KILOBYTE, "KB"] : [MEGABYTE, "MB"]
  return `${formatCount(Math.round((byteCount / unitSize) * 10) / 10)} ${unit}`
}

/** Cuts `text` to `maxLength` UTF-16 code units and an ellipsis, keeping surrogate pairs whole. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text
  return `${text.slice(0, maxLength).replace(/[\uD800-\uDBFF]$/, "")}…`
}
