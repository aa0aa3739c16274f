import { printAsync, printToFileAsync } from "expo-print"

import { printer } from "./printer"

jest.mock("expo-print")

const DOCUMENT = { name: "menu", html: "<svg/>", width: 595, height: 842 }

beforeEach(() => {
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: "file:///menu.pdf", numberOfPages: 1 })
})

test("the PDF has the paper's size", async () => {
  jest.mocked(printAsync).mockResolvedValue()
  await printer.printDocument(DOCUMENT)

  expect(printToFileAsync).toHaveBeenCalledWith({ html: "<svg/>", width: 595, height: 842 })
})

test("closing the print dialog is not an error", async () => {
  jest.mocked(printAsync).mockRejectedValue({ code: "ERR_PRINT_INCOMPLETE" })

  await expect(printer.printDocument(DOCUMENT)).resolves.toBeUndefined()
})
