import type { PrintDocument, Printer } from "@/services/printer"

export function createFakePrinter(): Printer & {
  printedDocuments: PrintDocument[]
  sharedDocuments: PrintDocument[]
} {
  const printedDocuments: PrintDocument[] = []
  const sharedDocuments: PrintDocument[] = []
  return {
    printedDocuments,
    sharedDocuments,
    printDocument: async (document) => void printedDocuments.push(document),
    sharePdf: async (document) => void sharedDocuments.push(document),
  }
}
