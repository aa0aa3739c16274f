import type { Page } from "@playwright/test"

import { openApp, openTab, pressButton } from "./fixtures"
import type { Account } from "./server"

export async function openPageDetail(page: Page, account: Account, slug: string): Promise<void> {
  await openApp(page, account)
  await openTab(page, "Pages")
  await pressButton(page, new RegExp(slug))
}

export async function fillField(page: Page, label: string, text: string): Promise<void> {
  await page.getByRole("textbox", { name: label, exact: true }).last().fill(text)
}

/** Presses the handle of one block and moves it over another. The caller releases the mouse. */
export async function dragBlock(page: Page, fromIndex: number, toIndex: number): Promise<void> {
  const handles = page.getByTestId("drag-handle")
  await handles.nth(fromIndex).hover()
  const target = (await handles.nth(toIndex).boundingBox())!
  await page.mouse.down()
  // The drag starts on a timer, and a move before that cancels it.
  await page.waitForTimeout(300)
  await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, { steps: 30 })
  await page.waitForTimeout(300)
}
