// What the editor tells the user about how well a code scans.
import { getContrastRatio, isDarkerThan } from "@/lib/color"

import { addQuietZone, getModuleCount, type QrArtwork, type QrDesign } from "./design"

const MIN_CONTRAST_RATIO = 3
const MIN_MODULE_CENTIMETRES = 0.06
const MIN_PRINT_CENTIMETRES = 2

export function getColorWarning({
  fg,
  fg2,
  bg,
}: Pick<QrDesign, "fg" | "fg2" | "bg">): string | null {
  const colors = fg2 ? [fg, fg2] : [fg]
  const ratio = Math.min(...colors.map((color) => getContrastRatio(color, bg)))
  if (ratio < MIN_CONTRAST_RATIO) {
    const shownRatio = Math.floor(ratio * 10) / 10
    return `Low contrast (${shownRatio}:1). Use a darker code or a lighter background.`
  }
  if (colors.some((color) => isDarkerThan(bg, color))) {
    return "Some scanners can’t read a light code on a dark background."
  }
  return null
}

/** Returns the code's smallest width on paper, with its quiet zone, in steps of 0.5 cm. */
export function getMinPrintCentimetres({ text, ecc }: QrArtwork): number {
  const width = addQuietZone(getModuleCount(text, ecc)) * MIN_MODULE_CENTIMETRES
  return Math.max(MIN_PRINT_CENTIMETRES, Math.ceil(width * 2) / 2)
}

/** Returns what to change in a code whose image did not decode. */
export function getScanAdvice({ logo_url, fg2, ecc }: QrDesign): string {
  if (logo_url) return "Doesn’t scan. Remove the logo or use darker colours."
  if (fg2) return "Doesn’t scan. Use one dark colour."
  if (ecc !== "H") return "Doesn’t scan. Raise the error correction."
  return "Doesn’t scan. Shorten the content or use a darker colour."
}
