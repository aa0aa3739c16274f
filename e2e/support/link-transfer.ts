import type { Page } from "@playwright/test"

import { pressButton } from "./fixtures"

export async function openImportExport(page: Page): Promise<void> {
  await pressButton(page, "Open menu")
  await pressButton(page, "Import and export")
}

export async function chooseCsvFile(page: Page, name: string, lines: string[]): Promise<void> {
  const fileChooser = page.waitForEvent("filechooser")
  await pressButton(page, /Choose (a CSV|another) file/)
  const buffer = Buffer.from(lines.join("\r\n"))
  await (await fileChooser).setFiles({ name, mimeType: "text/csv", buffer })
}
