// A page of copies of one code. Lengths are in millimetres.
import { fromByteArray } from "base64-js"

import type { PrintDocument } from "@/services/printer"

import type { QrDesign } from "./design"
import { getFrameLayout } from "./frame"

export const PAPER_SIZES = {
  A4: { width: 210, height: 297 },
  Letter: { width: 215.9, height: 279.4 },
}
const MARGIN = 12
const GAP = 6
const POINTS_PER_MILLIMETRE = 72 / 25.4

export type Paper = keyof typeof PAPER_SIZES
type Size = { width: number; height: number }
export type SheetLayout = { page: Size; image: Size; positions: { x: number; y: number }[] }

/** Centres as many copies as fit. `codeWidth` includes the quiet zone, but not the frame. */
export function layOutSheet(design: QrDesign, paper: Paper, codeWidth: number): SheetLayout {
  const page = PAPER_SIZES[paper]
  const frame = getFrameLayout(design)
  const image = { width: codeWidth * frame.width, height: codeWidth * frame.height }
  const columnOffsets = getOffsets(page.width, image.width)
  const positions = getOffsets(page.height, image.height).flatMap((y) =>
    columnOffsets.map((x) => ({ x, y })),
  )
  return { page, image, positions }
}

function getOffsets(pageLength: number, imageLength: number): number[] {
  const step = imageLength + GAP
  const count = Math.floor((pageLength - 2 * MARGIN + GAP) / step)
  const start = (pageLength - count * step + GAP) / 2
  return Array.from({ length: count }, (_, index) => start + index * step)
}

/**
 * The sheet is one SVG as wide as the page, because the platforms print CSS lengths at different
 * scales. It omits half of the bottom margin, so that rounding never adds a second page.
 */
export function createPrintDocument(
  name: string,
  { page, image, positions }: SheetLayout,
  png: Uint8Array,
): PrintDocument {
  const html = `<!doctype html>
<style>
  @page { size: ${page.width}mm ${page.height}mm; margin: 0 }
  body { margin: 0 }
  svg { display: block; width: 100% }
</style>
<svg viewBox="0 0 ${page.width} ${page.height - MARGIN / 2}">
  <defs>
    <image id="code" width="${image.width}" height="${image.height}" href="${convertToPngDataUrl(png)}"/>
  </defs>
  ${positions.map(({ x, y }) => `<use href="#code" x="${x}" y="${y}"/>`).join("")}
</svg>`
  const convertToPoints = (length: number) => Math.round(length * POINTS_PER_MILLIMETRE)
  return { name, html, width: convertToPoints(page.width), height: convertToPoints(page.height) }
}

export function convertToPngDataUrl(png: Uint8Array): string {
  return `data:image/png;base64,${fromByteArray(png)}`
}
