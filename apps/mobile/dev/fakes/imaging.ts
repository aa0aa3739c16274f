import { create } from "qrcode"
import UPNG from "upng-js"

import { addQuietZone, QUIET_ZONE_MODULE_COUNT } from "@/lib/qr/design"
import type { Imaging } from "@/services/imaging"

const PIXELS_PER_MODULE = 4

/** Draws a code that holds `text`, black on a transparent background. */
export function drawQrPng(text: string): Uint8Array {
  const { modules } = create(text)
  const size = addQuietZone(modules.size) * PIXELS_PER_MODULE
  const pixels = new Uint8Array(size * size * 4)
  const getModuleIndex = (pixel: number) =>
    Math.floor(pixel / PIXELS_PER_MODULE) - QUIET_ZONE_MODULE_COUNT
  for (let index = 0; index < size * size; index++) {
    const [row, column] = [getModuleIndex(index / size), getModuleIndex(index % size)]
    const isInside = Math.min(row, column) >= 0 && Math.max(row, column) < modules.size
    if (isInside && modules.get(row, column)) pixels[index * 4 + 3] = 255
  }
  return new Uint8Array(UPNG.encode([pixels.buffer], size, size, 0))
}

/** Every capture and every photo is `png`, which a test can replace. */
export function createFakeImaging(): Imaging & { png: Uint8Array } {
  const imaging = {
    png: new Uint8Array([1]) as Uint8Array,
    captureView: async () => imaging.png,
    resizeToPng: async () => imaging.png,
  }
  return imaging
}
