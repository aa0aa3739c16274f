import { File } from "expo-file-system"
import { SaveFormat } from "expo-image-manipulator"
import {
  type ImagePickerAsset,
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode as RepresentationMode,
} from "expo-image-picker"
import { Asset, requestPermissionsAsync } from "expo-media-library"

import { saveResizedImage } from "./imaging"
import { type FileContents, writeCacheFile } from "./sharing"

const JPEG_QUALITY = 0.8
// Larger than any image that the server keeps.
const MAX_PHOTO_PIXEL_COUNT = 2400
const PHOTO_MIME_TYPE_PATTERN = /^image\/(jpeg|hei[cf])$/

export type PickedImage = {
  uri: string
  name: string
  mimeType: string
  byteCount: number
  readBytes: () => Promise<Uint8Array>
  /** The value that `FormData.append` takes for this file. */
  formDataPart: Blob
}

export type PickImageOptions = {
  /** Returns the file's bytes unchanged, with their metadata, instead of a smaller copy. */
  isOriginal?: boolean
}

export type PickImageResult =
  | { status: "picked"; image: PickedImage }
  | { status: "cancelled" }
  | { status: "denied" }

export type PhotoLibrary = {
  pickImage: (options?: PickImageOptions) => Promise<PickImageResult>
  saveImage: (file: FileContents) => Promise<"saved" | "denied">
}

/** A 24-megapixel photo exceeds the upload limit. Other formats are kept, for their transparency. */
async function downscalePhoto(
  asset: ImagePickerAsset,
): Promise<{ uri: string; mimeType?: string }> {
  const isLarge = Math.max(asset.width, asset.height) > MAX_PHOTO_PIXEL_COUNT
  if (!isLarge || !PHOTO_MIME_TYPE_PATTERN.test(asset.mimeType ?? "")) return asset
  const options = { format: SaveFormat.JPEG, compress: JPEG_QUALITY }
  const uri = await saveResizedImage(asset.uri, MAX_PHOTO_PIXEL_COUNT, options)
  return { uri, mimeType: "image/jpeg" }
}

export const photoLibrary: PhotoLibrary = {
  async pickImage({ isOriginal = false } = {}) {
    if (!(await requestMediaLibraryPermissionsAsync()).granted) return { status: "denied" }
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: "images",
      quality: isOriginal ? 1 : JPEG_QUALITY,
      preferredAssetRepresentationMode: isOriginal
        ? RepresentationMode.Current
        : RepresentationMode.Compatible,
    })
    const asset = assets?.[0]
    if (!asset) return { status: "cancelled" }

    const { uri, mimeType = "image/jpeg" } = isOriginal ? asset : await downscalePhoto(asset)
    const file = new File(uri)
    const name = asset.fileName ?? file.name
    // React Native's FormData streams a file from its URI.
    const formDataPart = { uri, name, type: mimeType } as unknown as Blob
    const readBytes = () => file.bytes()
    return {
      status: "picked",
      image: { uri, name, mimeType, byteCount: file.size, readBytes, formDataPart },
    }
  },

  async saveImage(file) {
    const isWriteOnly = true
    if (!(await requestPermissionsAsync(isWriteOnly, [])).granted) return "denied"
    await Asset.create(writeCacheFile(file).uri)
    return "saved"
  },
}
