import type { DocumentPicker } from "@/services/document-picker"

import { chooseFile } from "./photo-library"

export const browserDocumentPicker: DocumentPicker = {
  async pickCsvFile() {
    const file = await chooseFile(".csv,.tsv,.txt")
    return file && { name: file.name, byteCount: file.size, formDataPart: file }
  },
}
