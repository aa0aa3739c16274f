// Exporting a code from the editor, and reading it with a decoder that the app does not use.
import { readFile } from "node:fs/promises"

import { expect, type Page } from "@playwright/test"
import UPNG from "upng-js"
import { prepareZXingModule, readBarcodes } from "zxing-wasm/reader"

import { pressButton } from "./fixtures"

// Without `wasmBinary`, the library fetches its WebAssembly from a CDN.
const zxingReady = readFile(require.resolve("zxing-wasm/reader/zxing_reader.wasm")).then((wasm) =>
  prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasm).buffer } }),
)

/** Returns the text and error-correction level of every code that ZXing finds in a PNG. */
export async function decodeWithZxing(png: Buffer): Promise<{ text: string; ecc: string }[]> {
  await zxingReady
  const results = await readBarcodes(png, { formats: ["QRCode"], textMode: "Plain" })
  return results.map(({ text, ecLevel }) => ({ text, ecc: ecLevel }))
}

/** Presses a button that the preview answers with a download, and returns the file. */
export async function downloadWithButton(page: Page, name: string): Promise<Buffer> {
  const [download] = await Promise.all([page.waitForEvent("download"), pressButton(page, name)])
  return readFile(await download.path())
}

export async function pickPhotoWithButton(page: Page, name: string, png: Buffer): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), pressButton(page, name)])
  await chooser.setFiles({ name: "photo.png", mimeType: "image/png", buffer: png })
}

export async function scanWithCamera(page: Page, text: string): Promise<void> {
  await expect(page.getByText("Point at a QR code")).toBeVisible()
  await expect(async () => {
    await page.evaluate((detail) => dispatchEvent(new CustomEvent("camera-scan", { detail })), text)
    await expect(page.getByTestId("scanned-text")).toBeVisible({ timeout: 500 })
  }).toPass()
}

export function getPngWidth(png: Buffer): number {
  // The first field of the IHDR chunk.
  return png.readUInt32BE(16)
}

export async function scalePng(page: Page, png: Buffer, width: number): Promise<Buffer> {
  const dataUrl = await page.evaluate(
    async ([source, resizeWidth]) => {
      const blob = await (await fetch(source)).blob()
      const bitmap = await createImageBitmap(blob, { resizeWidth, resizeQuality: "high" })
      const canvas = document.createElement("canvas")
      Object.assign(canvas, { width: bitmap.width, height: bitmap.height })
      canvas.getContext("2d")!.drawImage(bitmap, 0, 0)
      return canvas.toDataURL()
    },
    [`data:image/png;base64,${png.toString("base64")}`, width] as const,
  )
  return Buffer.from(dataUrl.split(",")[1]!, "base64")
}

/** Returns the red, green and blue of the pixel in the centre of a PNG. */
export function getCentreColor(png: Buffer): number[] {
  const image = UPNG.decode(new Uint8Array(png).buffer)
  const offset = (Math.floor(image.height / 2) * image.width + Math.floor(image.width / 2)) * 4
  return [...new Uint8Array(UPNG.toRGBA8(image)[0]!, offset, 3)]
}

export const LOGO_COLOR = [200, 30, 60]

/** An opaque square, which hides as much of a code as a logo can. */
export function createLogoPng(): Buffer {
  const size = 128
  const pixels = Uint8Array.from(
    { length: size * size * 4 },
    (_, index) => LOGO_COLOR[index % 4] ?? 255,
  )
  return Buffer.from(UPNG.encode([pixels.buffer], size, size, 0))
}
