import type { Printer } from "@/services/printer"

export const browserPrinter: Printer = {}
