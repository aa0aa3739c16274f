import { devices, type Page } from "@playwright/test"

import { expect, openApp, openTab, pressButton, test } from "../support/fixtures"
import type { Account } from "../support/server"

async function createLink({ api }: Account): Promise<{ slug: string; short_url: string }> {
  return api.post("/api/links", { body: { destination_url: "https://example.org/" } })
}

async function clickLink(link: { short_url: string }): Promise<void> {
  const headers = { "User-Agent": devices["Pixel 7"].userAgent }
  await fetch(link.short_url, { headers, redirect: "manual" })
}

async function openAppWithSocket(page: Page, account: Account): Promise<void> {
  const socketPromise = page.waitForEvent("websocket")
  await openApp(page, account)
  const socket = await socketPromise
  // "40" is the packet in which Socket.IO accepts a connection.
  await socket.waitForEvent("framereceived", ({ payload }) => payload.toString().startsWith("40"))
}

test("a click shows on the open list, detail and analytics screens", async ({ page, account }) => {
  const link = await createLink(account)
  await openAppWithSocket(page, account)
  await openTab(page, "Links")
  const row = page.getByRole("button", { name: link.slug }).last()
  await expect(row.getByText("0", { exact: true })).toBeVisible()
  await clickLink(link)
  await expect(row.getByText("1", { exact: true })).toBeVisible()

  await row.click()
  await expect(page.getByRole("heading", { name: "1 click" })).toBeVisible()
  await clickLink(link)
  await expect(page.getByRole("heading", { name: "2 clicks" })).toBeVisible()

  await pressButton(page, "Analytics")
  await expect(page.getByLabel("Direct: 2, 100%")).toBeVisible()
  await clickLink(link)
  await expect(page.getByLabel("Direct: 3, 100%")).toBeVisible()
})

test("clicks made while offline appear after reconnecting", async ({ page, context, account }) => {
  const link = await createLink(account)
  await openAppWithSocket(page, account)
  await expect(page.getByText("No clicks this week yet")).toBeVisible()
  await context.setOffline(true)
  await clickLink(link)
  await expect.poll(async () => (await account.api.get("/api/analytics", {})).total_count).toBe(1)
  await context.setOffline(false)

  await expect(page.getByRole("button", { name: link.slug })).toBeVisible()
})

test("revoking the token signs the open app out", async ({ page, account }) => {
  await openAppWithSocket(page, account)
  await account.api.post("/api/auth/sign-out", {})

  await expect(page.getByRole("button", { name: "Send me a code" })).toBeVisible()
})

test("analytics work without the socket", async ({ page, account }) => {
  await clickLink(await createLink(account))
  await expect.poll(async () => (await account.api.get("/api/analytics", {})).total_count).toBe(1)
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close())
  await openApp(page, account)
  await pressButton(page, /Clicks in the last 7 days/)

  await expect(page.getByLabel("Direct: 1, 100%")).toBeVisible()
})
