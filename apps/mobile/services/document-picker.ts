export type DocumentPicker = object

export const documentPicker: DocumentPicker = {}
