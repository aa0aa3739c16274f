import type { DocumentPicker } from "@/services/document-picker"

export function createFakeDocumentPicker(): DocumentPicker {
  return {}
}
