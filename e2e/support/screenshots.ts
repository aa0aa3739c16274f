import path from "node:path"

import type { Page } from "@playwright/test"

const OUTPUT_DIRECTORY = path.resolve(__dirname, "../../screenshots")
const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
]
const ANIMATION_MILLISECONDS = 400

/** Saves screenshots/<name>-<scheme>-<width>.png for both colour schemes and both widths. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  for (const colorScheme of ["dark", "light"] as const) {
    await page.emulateMedia({ colorScheme })
    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport)
      await page.waitForTimeout(ANIMATION_MILLISECONDS)
      const fileName = `${name}-${colorScheme}-${viewport.width}.png`
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) })
    }
  }
}
