import { create } from "qrcode"

// How a code looks, and the geometry that follows from it.
import { countUtf8Bytes } from "@/lib/text"
import type { Schemas } from "@/services/api/types"

export type QrDesign = Pick<
  Schemas["QrCodeResponse"],
  "fg" | "fg2" | "gradient_angle" | "bg" | "logo_url" | "ecc" | "frame" | "caption"
>
export type ErrorCorrectionLevel = QrDesign["ecc"]
/** Everything that decides a code's image. */
export type QrArtwork = QrDesign & { text: string }

export const QUIET_ZONE_MODULE_COUNT = 4
export const DEFAULT_GRADIENT_ANGLE = 45
/** What a code holds where it only shows a design. */
export const SAMPLE_TEXT = "Your code appears here"
// The capacity of the largest code (version 40) in byte mode.
const MAX_BYTE_COUNTS = { L: 2953, M: 2331, Q: 1663, H: 1273 }
// Fractions of the code's width: the logo, and the area that is cleared behind it.
const MAX_LOGO_WIDTH = 0.2
const MAX_LOGO_BACKDROP_WIDTH = 0.26

export const COLOR_PRESETS = [
  { name: "Classic", fg: "#000000", fg2: null },
  { name: "Berry", fg: "#5B2A86", fg2: "#BE185D" },
  { name: "Ocean", fg: "#1D3FD8", fg2: "#0E7490" },
  { name: "Forest", fg: "#14532D", fg2: "#3F7D20" },
  { name: "Ember", fg: "#9A3412", fg2: "#BE123C" },
  { name: "Slate", fg: "#0F172A", fg2: "#475569" },
]

/** Returns by how many bytes `text` exceeds the largest code, or 0 if it fits. */
export function getExcessByteCount(text: string, ecc: ErrorCorrectionLevel): number {
  return Math.max(0, countUtf8Bytes(text) - MAX_BYTE_COUNTS[ecc])
}

/** Returns the number of modules along one side, without the quiet zone. */
export function getModuleCount(text: string, ecc: ErrorCorrectionLevel): number {
  // A fixed mask skips the search for the best one, which does not affect the size.
  return create(text, { errorCorrectionLevel: ecc, maskPattern: 0 }).modules.size
}

export function addQuietZone(moduleCount: number): number {
  return moduleCount + 2 * QUIET_ZONE_MODULE_COUNT
}

/** Returns the widths in modules. The backdrop's is odd, so that it covers whole modules. */
export function getLogoLayout(moduleCount: number): { logoWidth: number; backdropWidth: number } {
  const backdropWidth = 2 * Math.floor((moduleCount * MAX_LOGO_BACKDROP_WIDTH - 1) / 2) + 1
  return { backdropWidth, logoWidth: Math.min(moduleCount * MAX_LOGO_WIDTH, backdropWidth - 1) }
}

/** Returns [x1, y1, x2, y2] for an angle in degrees, clockwise from left-to-right. */
export function getGradientDirection(angle: number): string[] {
  const radians = (angle * Math.PI) / 180
  const [x, y] = [Math.cos(radians), Math.sin(radians)]
  // At this length, the two colours are reached in the corners.
  const halfLength = 50 * (Math.abs(x) + Math.abs(y))
  return [-x, -y, x, y].map((offset) => `${Math.round(50 + offset * halfLength)}%`)
}
