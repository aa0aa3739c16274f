import { getDocumentAsync } from "expo-document-picker"

import { documentPicker } from "./document-picker"

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }))

test("a picked file is uploaded from its URI", async () => {
  const asset = { uri: "file:///cache/1.csv", name: "bitly.csv", size: 12, lastModified: 0 }
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] })

  expect(await documentPicker.pickCsvFile()).toEqual({
    name: "bitly.csv",
    byteCount: 12,
    formDataPart: { uri: "file:///cache/1.csv", name: "bitly.csv", type: "text/csv" },
  })
})

test("closing the picker gives no file", async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null })

  expect(await documentPicker.pickCsvFile()).toBeNull()
})
