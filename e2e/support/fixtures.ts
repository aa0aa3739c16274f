import { type Page, test as base } from "@playwright/test"

import type { Session } from "@/services/api/types"

import { type Account, createAccount, createForwardingHeaders, getApiUrl } from "./server"

export { expect } from "@playwright/test"

type Fixtures = {
  /** A new, empty account. */
  account: Account
  /** A second tab. No outside host resolves in it, so wait for the request to a destination. */
  visitorPage: Page
}

export const test = base.extend<Fixtures>({
  // oxlint-disable-next-line no-empty-pattern -- Playwright requires the destructuring.
  extraHTTPHeaders: ({}, provide) => provide(createForwardingHeaders()),
  // oxlint-disable-next-line no-empty-pattern
  account: async ({}, provide) => provide(await createAccount()),
  visitorPage: async ({ context }, provide) => provide(await context.newPage()),
})

/** Opens the browser preview against the real server, signed in if `session` is given. */
export async function openApp(page: Page, session?: Session): Promise<void> {
  const previewUrl = process.env.E2E_PREVIEW_URL!
  if (session) {
    await page.goto(`${previewUrl}/metadata.json`)
    const value = JSON.stringify({ token: session.token, user: session.user })
    await page.evaluate((item) => sessionStorage.setItem("session", item), value)
  }
  await page.goto(`${previewUrl}/?api=${getApiUrl()}`)
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole("tab", { name, exact: true }).last().click()
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole("button", { name, exact: true }).last().click()
}
