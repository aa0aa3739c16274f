import type { Page } from "@playwright/test"

import { expect, openApp, openTab, pressButton, test } from "../support/fixtures"
import { getApiUrl } from "../support/server"

/** Sends touch events, because a mouse drag also clicks the row. */
async function swipeLeft(page: Page, y: number): Promise<void> {
  const session = await page.context().newCDPSession(page)
  for (let x = 300; x >= 150; x -= 15) {
    const type = x === 300 ? "touchStart" : "touchMove"
    await session.send("Input.dispatchTouchEvent", { type, touchPoints: [{ x, y }] })
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] })
}

test("scrolling loads the links past the first page", async ({ page, account }) => {
  for (let index = 0; index < 35; index++) {
    const destination_url = `https://example.org/item-${index}-of-35`
    await account.api.post("/api/links", { body: { destination_url } })
  }
  await openApp(page, account)
  await openTab(page, "Links")
  await page.getByText("item-34-of-35").last().hover()

  await expect(async () => {
    await page.mouse.wheel(0, 600)
    await expect(page.getByText("item-0-of-35").last()).toBeInViewport({ timeout: 300 })
  }).toPass()
})

test("a swipe and a confirmation delete a link", async ({ page, account }) => {
  await account.api.post("/api/links", { body: { destination_url: "https://example.org/sale" } })
  await openApp(page, account)
  await openTab(page, "Links")
  await page.getByLabel("Search links").waitFor()
  const { y } = (await page
    .getByRole("button", { name: /example\.org\/sale/ })
    .last()
    .boundingBox())!
  await swipeLeft(page, y + 20)
  await page.getByTestId("swipe-delete").click()
  await pressButton(page, "Delete")

  await expect(page.getByText("No links yet")).toBeVisible()
})

test("a cold start without the server shows the stored list, marked offline", async ({
  page,
  account,
}) => {
  await account.api.post("/api/links", { body: { destination_url: "https://example.org/sale" } })
  await openApp(page, account)
  await openTab(page, "Links")
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem("user:query-cache")))
    .toContain("example.org/sale")

  await page.route(`${getApiUrl()}/**`, (route) => route.abort())
  await page.reload()
  await openTab(page, "Links")
  await pressButton(page, /example\.org\/sale/)

  await expect(page.getByText("Where visitors go")).toBeVisible()
  await expect(page.getByText(/^Offline\./).last()).toBeVisible()
})
