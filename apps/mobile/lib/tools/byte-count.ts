import { formatCount, formatQuantity } from "@/lib/format"

import { KILOBYTE, MEGABYTE } from "./fields"

export function formatByteCount(byteCount: number): string {
  if (byteCount < KILOBYTE) return formatQuantity(byteCount, "byte")
  const [unitSize, unit] = byteCount < MEGABYTE ? [KILOBYTE, "KB"] : [MEGABYTE, "MB"]
  return `${formatCount(Math.round((byteCount / unitSize) * 10) / 10)} ${unit}`
}
