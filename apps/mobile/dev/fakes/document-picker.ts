import type { DocumentPicker, PickedDocument } from "@/services/document-picker"

type FakeDocumentPicker = DocumentPicker & {
  /** The file that the user picks. With null, the user closes the picker. */
  nextDocument: PickedDocument | null
}

export function createFakeDocumentPicker(): FakeDocumentPicker {
  const picker: FakeDocumentPicker = {
    nextDocument: null,
    pickCsvFile: async () => picker.nextDocument,
  }
  return picker
}
