import type { Page } from "@playwright/test"

import { expect, openApp, openTab, pressButton, test } from "../support/fixtures"
import { captureScreen } from "../support/screenshots"
import { getDemoAccount } from "../support/server"

const ANALYTICS_URL = /\/api\/analytics/
const HOME_URL = /\/api\/home/

async function openAccountAnalytics(page: Page): Promise<void> {
  await pressButton(page, "Open menu")
  await pressButton(page, "Analytics")
}

test("Home", async ({ page, context }) => {
  await openApp(page, await getDemoAccount())
  await expect(page.getByText("Top this week")).toBeVisible()
  await captureScreen(page, "home")

  await page.getByLabel("Long link").fill("not a link")
  await pressButton(page, "Shorten")
  await captureScreen(page, "home-invalid")

  await page.getByLabel("Long link").clear()
  await context.setOffline(true)
  await captureScreen(page, "home-offline")
})

test("Home of a new account", async ({ page, account }) => {
  await page.route(HOME_URL, () => {})
  await openApp(page, account)
  await expect(page.getByLabel("Loading")).toBeVisible()
  await captureScreen(page, "home-loading")

  await page.route(HOME_URL, (route) => route.fulfill({ status: 503 }))
  await page.reload()
  await expect(page.getByText("That didn’t load")).toBeVisible()
  await captureScreen(page, "home-error")

  await page.unrouteAll()
  await pressButton(page, "Retry")
  await expect(page.getByText("Make your first link")).toBeVisible()
  await captureScreen(page, "home-first-run")

  await page.getByLabel("Long link").fill("example.org/spring-sale")
  await pressButton(page, "Shorten")
  await expect(page.getByText("Top this week")).toBeVisible()
  await captureScreen(page, "home-shortened")

  await pressButton(page, "See all")
  await pressButton(page, /spring-sale/)
  await captureScreen(page, "analytics-link-trend-empty")
})

test("analytics of a link", async ({ page }) => {
  await openApp(page, await getDemoAccount())
  await pressButton(page, /spring/)
  await captureScreen(page, "analytics-link-trend")

  await pressButton(page, "Analytics")
  await expect(page.getByText("QR scans")).toBeVisible()
  await captureScreen(page, "analytics-link")

  await pressButton(page, "Countries")
  await page
    .getByRole("img", { name: /Daily clicks/ })
    .last()
    .hover()
  await page.mouse.down()
  await captureScreen(page, "analytics-read-out")
})

test("analytics of a page", async ({ page }) => {
  await openApp(page, await getDemoAccount())
  await openTab(page, "Pages")
  await pressButton(page, /lanterns/)
  await pressButton(page, "Analytics")
  await pressButton(page, "Taps")
  await captureScreen(page, "analytics-page-taps")
})

test("analytics of the account", async ({ page, context }) => {
  await openApp(page, await getDemoAccount())
  await openAccountAnalytics(page)
  await openTab(page, "90 days")
  await pressButton(page, "Destinations")
  await captureScreen(page, "analytics-account")

  await context.setOffline(true)
  await pressButton(page, "Days")
  await captureScreen(page, "analytics-offline")
})

test("analytics without data", async ({ page, account }) => {
  await page.route(ANALYTICS_URL, () => {})
  await openApp(page, account)
  await openAccountAnalytics(page)
  await captureScreen(page, "analytics-loading")

  await page.route(ANALYTICS_URL, (route) => route.fulfill({ status: 503 }))
  await openTab(page, "30 days")
  await expect(page.getByText("That didn’t load")).toBeVisible()
  await captureScreen(page, "analytics-error")

  await page.unrouteAll()
  await pressButton(page, "Retry")
  await expect(page.getByText("No visits in this range")).toBeVisible()
  await captureScreen(page, "analytics-empty")
})
