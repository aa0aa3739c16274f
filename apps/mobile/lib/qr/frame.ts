import type { QrDesign } from "./design"

/** Lengths as multiples of the code's width, which includes its quiet zone. */
export type FrameLayout = {
  border: number
  padding: number
  captionHeight: number
  width: number
  height: number
}

export function getFrameLayout({ frame, caption }: QrDesign): FrameLayout {
  const hasFrame = frame !== "none"
  const border = hasFrame ? 0.025 : 0
  // Keeps the frame's rounded corners out of the quiet zone.
  const padding = hasFrame ? 0.02 : 0
  const captionHeight = hasFrame && caption.trim() ? 0.17 : 0
  const width = 1 + 2 * (border + padding)
  return { border, padding, captionHeight, width, height: width + captionHeight }
}
