import type { Page, Route } from "@playwright/test"

import { expect, openApp, openTab, pressButton, test } from "../support/fixtures"
import { captureScreen } from "../support/screenshots"
import { createUniqueSlug, getApiUrl, getDemoAccount } from "../support/server"

async function openDemoList(page: Page): Promise<void> {
  await openApp(page, await getDemoAccount())
  await openTab(page, "Links")
  await expect(page.getByRole("button", { name: "Filter by tag" })).toBeVisible()
}

async function captureSheet(page: Page, buttonName: RegExp, name: string): Promise<void> {
  await pressButton(page, buttonName)
  await captureScreen(page, name)
  await pressButton(page, "Done")
}

async function captureBottom(page: Page, lastText: string, name: string): Promise<void> {
  await page.getByText(lastText).last().scrollIntoViewIfNeeded()
  await captureScreen(page, name)
}

test("link list", async ({ page, context }) => {
  await openDemoList(page)
  await captureScreen(page, "link-list")
  await context.setOffline(true)
  await captureScreen(page, "link-list-offline")
  await context.setOffline(false)
  await captureSheet(page, /^Sort$/, "link-list-sort")

  await pressButton(page, "Filter by tag")
  await captureScreen(page, "link-list-tags")
  await pressButton(page, /#sale/)
  await pressButton(page, "Scheduled")
  await expect(page.getByText("No matching links")).toBeVisible()
  await captureScreen(page, "link-list-no-match")
})

test("link list without data", async ({ page, account, context }) => {
  const pendingRoutes: Route[] = []
  await page.route(`${getApiUrl()}/api/links*`, (route) => void pendingRoutes.push(route))
  await openApp(page, account)
  await openTab(page, "Links")
  await captureScreen(page, "link-list-loading")

  const headers = { "Access-Control-Allow-Origin": "*" }
  for (const route of pendingRoutes) await route.fulfill({ status: 503, headers, json: {} })
  await expect(page.getByText("That didn’t load")).toBeVisible()
  await captureScreen(page, "link-list-error")

  await page.unrouteAll()
  await pressButton(page, "Retry")
  await expect(page.getByText("No links yet")).toBeVisible()
  await captureScreen(page, "link-list-empty")

  await context.setOffline(true)
  await captureScreen(page, "link-list-empty-offline")

  await pressButton(page, "Open menu")
  await captureScreen(page, "drawer")
})

test("link detail", async ({ page, context }) => {
  await openDemoList(page)
  await pressButton(page, /\/spring/)
  await captureScreen(page, "link-detail")

  await pressButton(page, "Try it")
  await captureScreen(page, "link-try-it")
  await pressButton(page, /^Country/)
  await captureScreen(page, "link-country-picker")
  await pressButton(page, "Cancel")
  await pressButton(page, /^Device/)
  await pressButton(page, /^Computer/)
  await pressButton(page, "Set time of visit")
  await captureScreen(page, "link-try-it-rotation")
  await pressButton(page, "Done")

  await pressButton(page, "Back")
  await pressButton(page, /\/menu/)
  await pressButton(page, "Delete link")
  await captureScreen(page, "link-delete")
  await pressButton(page, "Cancel")

  await pressButton(page, "Back")
  await pressButton(page, /\/news/)
  await captureScreen(page, "link-detail-broken")
  await context.setOffline(true)
  await captureBottom(page, "Delete link", "link-detail-offline")
})

test("link editor", async ({ page }) => {
  await openDemoList(page)
  await pressButton(page, /\/spring/)
  await pressButton(page, "Edit")
  await captureScreen(page, "link-editor")

  await pressButton(page, /Schedule and limit/)
  await pressButton(page, "Set end")
  await page.getByLabel("Click limit").fill("10000")
  await captureScreen(page, "link-editor-schedule")
  await pressButton(page, "Done")
  await captureSheet(page, /Targeting/, "link-editor-targeting")
  await captureSheet(page, /A\/B rotation/, "link-editor-rotation")
  await pressButton(page, /Campaign/)
  await page.getByLabel("Source").fill("newsletter")
  await captureScreen(page, "link-editor-campaign")
  await pressButton(page, "Done")
  await captureSheet(page, /^Tags/, "link-editor-tags")
  await captureSheet(page, /^Password/, "link-editor-password")
  await captureBottom(page, "Pass on parameters", "link-editor-options")

  await pressButton(page, "Close")
  await captureScreen(page, "link-editor-discard")
})

test("new link", async ({ page, context }) => {
  await openDemoList(page)
  await pressButton(page, "New link")
  await page.getByLabel("Destination", { exact: true }).fill("https://example.org/")
  await page.getByLabel("Short link").fill("bakery")
  await expect(page.getByRole("button", { name: /^Use “/ })).toBeVisible()
  await captureScreen(page, "link-editor-new")

  await page.getByLabel("Destination", { exact: true }).fill("bakery")
  await page.getByLabel("Short link").fill("spring")
  await pressButton(page, /A\/B rotation/)
  await pressButton(page, "Add a second destination")
  await pressButton(page, "Done")
  await pressButton(page, "Create link")
  await captureScreen(page, "link-editor-invalid")

  await context.setOffline(true)
  await captureScreen(page, "link-editor-offline")
})

test("link with long values and every option", async ({ page, account }) => {
  const url = `https://shop.example.org/${"long-path/".repeat(12)}?utm_source=newsletter`
  await account.api.post("/api/links", {
    body: {
      slug: createUniqueSlug("w".repeat(31)),
      title: "The annual spring and early summer clearance sale",
      destination_url: url,
      fallback_url: url,
      start_at: "2020-03-01T09:00:00Z",
      end_at: "2999-04-30T22:00:00Z",
      click_limit: 1_000_000,
      password: "abcd",
      sensitive: true,
      tags: ["newsletter", "clearance", "print"],
      rules: ["GS", "DE", "DE"].map((value) => ({ kind: "country", value, url })),
    },
  })
  await openApp(page, account)
  await openTab(page, "Links")
  await expect(page.getByRole("button", { name: "Filter by tag" })).toBeVisible()
  await captureScreen(page, "link-list-long")
  await pressButton(page, /wwww/)
  await captureScreen(page, "link-detail-long")
  await captureSheet(page, /^Try it$/, "link-try-it-gates")
  await captureBottom(page, "Delete link", "link-detail-options")
  await pressButton(page, "Edit")
  await captureSheet(page, /Targeting/, "link-editor-targeting-long")
  await captureSheet(page, /^Password/, "link-editor-password-saved")
})
