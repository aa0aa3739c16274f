import { colord, extend } from "colord"
import a11yPlugin from "colord/plugins/a11y"

extend([a11yPlugin])

/** Returns the WCAG contrast ratio of two opaque colours, from 1 to 21, rounded down. */
export function getContrastRatio(first: string, second: string): number {
  return colord(first).contrast(second)
}

export function isDarkerThan(color: string, other: string): boolean {
  return colord(color).luminance() < colord(other).luminance()
}

/** Returns black or white, whichever has more contrast with `background`. */
export function getReadableTextColor(background: string): string {
  const isWhiteBetter =
    getContrastRatio(background, "#FFFFFF") >= getContrastRatio(background, "#000000")
  return isWhiteBetter ? "#FFFFFF" : "#000000"
}

/** Returns `text` as "#RRGGBB", or null unless it is six hex digits with an optional "#". */
export function parseHexColor(text: string): string | null {
  const digits = /^#?([0-9a-f]{6})$/i.exec(text.trim())?.[1]
  return digits ? `#${digits.toUpperCase()}` : null
}

export type HslColor = { h: number; s: number; l: number }

export function convertHexToHsl(color: string): HslColor {
  const { h, s, l } = colord(color).toHsl()
  return { h, s, l }
}

export function convertHslToHex(color: HslColor): string {
  return colord(color).toHex().toUpperCase()
}
