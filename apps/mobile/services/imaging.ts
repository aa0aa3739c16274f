import { File } from "expo-file-system"
import { ImageManipulator, SaveFormat, type SaveOptions } from "expo-image-manipulator"
import type { View } from "react-native"
import { captureRef } from "react-native-view-shot"

export type Imaging = {
  /** Returns a PNG of `view`, at the screen's pixel density. */
  captureView: (view: View) => Promise<Uint8Array>
  /** Returns the image at `uri` as a PNG whose longer side is `size` pixels. */
  resizeToPng: (uri: string, size: number) => Promise<Uint8Array>
}

/** Deletes the file, because a code's image can hold a Wi-Fi password. */
async function consumeTemporaryFile(uri: string): Promise<Uint8Array> {
  const file = new File(uri)
  const bytes = await file.bytes()
  file.delete()
  return bytes
}

/** Saves a copy whose longer side is `size` pixels, and returns its URI. */
export async function saveResizedImage(
  uri: string,
  size: number,
  options: SaveOptions,
): Promise<string> {
  const original = await ImageManipulator.manipulate(uri).renderAsync()
  const resized = await ImageManipulator.manipulate(original)
    .resize(original.width > original.height ? { width: size } : { height: size })
    .renderAsync()
  const saved = await resized.saveAsync(options)
  original.release()
  resized.release()
  return saved.uri
}

export function saveResizedPng(uri: string, size: number): Promise<string> {
  return saveResizedImage(uri, size, { format: SaveFormat.PNG })
}

export const imaging: Imaging = {
  async captureView(view) {
    const location = await captureRef(view, { format: "png", result: "tmpfile" })
    // iOS answers with a path, and Android with a URI.
    return consumeTemporaryFile(location.replace(/^\//, "file:///"))
  },
  resizeToPng: async (uri, size) => consumeTemporaryFile(await saveResizedPng(uri, size)),
}
