import type { Page } from "@playwright/test"

import { pressButton } from "./fixtures"

/** Starts a sign-in, and presses an identity or "Cancel" in the fake provider's popup. */
export async function chooseProviderButton(
  page: Page,
  provider: "Apple" | "Google",
  buttonName: string,
): Promise<void> {
  const popup = page.waitForEvent("popup")
  await pressButton(page, `Continue with ${provider}`)
  await (await popup).getByRole("button", { name: buttonName }).click({ noWaitAfter: true })
}

export async function openSettings(page: Page): Promise<void> {
  await pressButton(page, "Open menu")
  await pressButton(page, "Settings")
}
