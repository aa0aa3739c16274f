import { toByteArray } from "base64-js"

import type { FileContents } from "@/services/sharing"

/** `dataUrl` must have the form `data:image/<subtype>;base64,<data>`. */
export function convertToImageFile(dataUrl: string): FileContents {
  const [prefix, mimeType, extension] = /^data:(image\/(\w+)[^;]*);base64,/.exec(dataUrl)!
  return {
    name: `image.${extension}`,
    mimeType: mimeType!,
    contents: toByteArray(dataUrl.slice(prefix.length)),
  }
}
