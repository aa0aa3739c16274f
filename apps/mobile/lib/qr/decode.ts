/** Returns the text of the QR code in a PNG, or null if none can be read. */
export function decodePng(png: Uint8Array): string | null {
  // Required on first use, to keep both libraries out of the app's start.
  const UPNG: typeof import("upng-js") = require("upng-js")
  const jsQR: typeof import("jsqr").default = require("jsqr")

  const image = UPNG.decode(new Uint8Array(png).buffer)
  const pixels = new Uint8ClampedArray(UPNG.toRGBA8(image)[0]!, 0, image.width * image.height * 4)
  flattenOntoWhite(pixels)
  const code = jsQR(pixels, image.width, image.height)
  if (!code) return null
  // jsQR drops bytes that are not UTF-8. The QR standard's default is ISO 8859-1.
  return code.data || String.fromCharCode(...code.binaryData) || null
}

/** jsQR ignores alpha, so it would read a transparent background as black. */
function flattenOntoWhite(pixels: Uint8ClampedArray): void {
  for (let offset = 0; offset < pixels.length; offset += 4) {
    const alpha = pixels[offset + 3]!
    if (alpha === 255) continue
    for (let index = offset; index < offset + 3; index++) {
      pixels[index] = 255 - ((255 - pixels[index]!) * alpha) / 255
    }
  }
}
