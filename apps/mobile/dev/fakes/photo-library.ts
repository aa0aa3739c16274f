import type { PhotoLibrary, PickedImage } from "@/services/photo-library"
import type { FileContents } from "@/services/sharing"

type FakePhotoLibrary = PhotoLibrary & {
  isDenied: boolean
  /** The image that the user picks. With null, the user closes the picker. */
  nextImage: PickedImage | null
  savedFiles: FileContents[]
}

export function createPickedImage(
  bytes: Uint8Array,
  { name = "photo.png", mimeType = "image/png" } = {},
): PickedImage {
  return {
    uri: `file:///photos/${name}`,
    name,
    mimeType,
    byteCount: bytes.length,
    readBytes: async () => bytes,
    formDataPart: new Blob([bytes as BlobPart], { type: mimeType }),
  }
}

export function createFakePhotoLibrary(): FakePhotoLibrary {
  const library: FakePhotoLibrary = {
    isDenied: false,
    nextImage: null,
    savedFiles: [],
    async pickImage() {
      if (library.isDenied) return { status: "denied" }
      const image = library.nextImage
      return image ? { status: "picked", image } : { status: "cancelled" }
    },
    async saveImage(file) {
      if (library.isDenied) return "denied"
      library.savedFiles.push(file)
      return "saved"
    },
  }
  return library
}
