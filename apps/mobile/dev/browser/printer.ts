import type { PrintDocument, Printer } from "@/services/printer"

import { downloadFile } from "./sharing"

/** A page cannot write a PDF, so the preview downloads the HTML that a phone converts. */
async function downloadHtml({ name, html }: PrintDocument): Promise<void> {
  downloadFile({ name: `${name}.html`, mimeType: "text/html", contents: html })
}

export const browserPrinter: Printer = { printDocument: downloadHtml, sharePdf: downloadHtml }
