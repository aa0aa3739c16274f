import type { Page } from "@playwright/test"

import { getTool, type ToolId } from "@/lib/tools/registry"

import { openApp, pressButton } from "./fixtures"

export async function openGuestHub(page: Page): Promise<void> {
  await openApp(page)
  await pressButton(page, "Use the tools without signing in")
}

/** The hub must be open. */
export async function openTool(page: Page, toolId: ToolId): Promise<void> {
  const { name, description } = getTool(toolId)
  await pressButton(page, `${name} ${description}`)
}

export async function runWithText(page: Page, label: string, text: string): Promise<void> {
  await page.getByRole("textbox", { name: label, exact: true }).fill(text)
  await pressButton(page, "Run")
}

export async function runExample(page: Page): Promise<void> {
  await pressButton(page, "Example")
  await pressButton(page, "Run")
}
