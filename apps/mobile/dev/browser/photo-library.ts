import type { PhotoLibrary } from "@/services/photo-library"

import { isPermissionDenied } from "./permissions"
import { downloadFile } from "./sharing"

/** Opens the browser's file chooser. Resolves with null if the user closes it. */
export function chooseFile(accept: string): Promise<File | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement("input"), { type: "file", accept })
    input.addEventListener("change", () => resolve(input.files?.[0] ?? null))
    input.addEventListener("cancel", () => resolve(null))
    input.click()
  })
}

export const browserPhotoLibrary: PhotoLibrary = {
  async pickImage() {
    if (isPermissionDenied("photos")) return { status: "denied" }
    const file = await chooseFile("image/*")
    if (!file) return { status: "cancelled" }
    const image = {
      uri: URL.createObjectURL(file),
      name: file.name,
      mimeType: file.type,
      byteCount: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      formDataPart: file,
    }
    return { status: "picked", image }
  },

  async saveImage(file) {
    if (isPermissionDenied("photos")) return "denied"
    downloadFile(file)
    return "saved"
  },
}
