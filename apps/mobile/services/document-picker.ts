import { getDocumentAsync } from "expo-document-picker"

export type PickedDocument = {
  name: string
  /** Null if the file's provider does not tell. */
  byteCount: number | null
  /** The value that `FormData.append` takes for this file. */
  formDataPart: Blob
}

export type DocumentPicker = {
  /** Resolves with null if the user closes the picker. */
  pickCsvFile: () => Promise<PickedDocument | null>
}

export const documentPicker: DocumentPicker = {
  async pickCsvFile() {
    // No type filter: Android's providers give CSV files many MIME types, even a generic one.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true })
    const asset = assets?.[0]
    if (!asset) return null
    // React Native's FormData streams a file from its URI.
    const formDataPart = { uri: asset.uri, name: asset.name, type: "text/csv" } as unknown as Blob
    return { name: asset.name, byteCount: asset.size ?? null, formDataPart }
  },
}
