import { File } from "expo-file-system"
import { printAsync, printToFileAsync } from "expo-print"

import { sharing } from "./sharing"

/** `width` and `height` are the paper's, in points of 1/72 inch. */
export type PrintDocument = { name: string; html: string; width: number; height: number }

export type Printer = {
  /** Opens the system's print dialog. */
  printDocument: (document: PrintDocument) => Promise<void>
  sharePdf: (document: PrintDocument) => Promise<void>
}

async function createPdfFile({ html, width, height }: PrintDocument): Promise<File> {
  return new File((await printToFileAsync({ html, width, height })).uri)
}

export const printer: Printer = {
  async printDocument(document) {
    // A PDF keeps its page size, whereas HTML is laid out again for the printer's paper.
    const { uri } = await createPdfFile(document)
    await printAsync({ uri }).catch((error) => {
      // iOS rejects when the user closes the dialog.
      if (error.code !== "ERR_PRINT_INCOMPLETE") throw error
    })
  },

  async sharePdf(document) {
    const contents = await (await createPdfFile(document)).bytes()
    await sharing.shareFile({ name: `${document.name}.pdf`, mimeType: "application/pdf", contents })
  },
}
