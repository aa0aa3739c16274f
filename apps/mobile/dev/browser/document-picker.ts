import type { DocumentPicker } from "@/services/document-picker"

export const browserDocumentPicker: DocumentPicker = {}
