import { readFile } from "node:fs/promises"
import { setTimeout as delay } from "node:timers/promises"

import AxeBuilder from "@axe-core/playwright"
import type { Page } from "@playwright/test"

import { THEME_PRESETS } from "@/lib/pages/theme-presets"

import { expect, test } from "../support/fixtures"
import { createSamplePage } from "../support/sample-page"

const MAX_PAGE_BYTES = 15_000
const ASSET_DELAY_MILLISECONDS = 400

function measureLayoutShift(page: Page): Promise<number> {
  return page.evaluate(async () => {
    await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)))
    const observer = new PerformanceObserver(() => {})
    observer.observe({ type: "layout-shift", buffered: true })
    const shifts = observer.takeRecords() as (PerformanceEntry & { value: number })[]
    return shifts.reduce((total, shift) => total + shift.value, 0)
  })
}

async function findAxeViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).analyze()
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`))
}

for (const { name, theme } of THEME_PRESETS) {
  test.describe(`the ${name} preset`, () => {
    test("is under 15 KB without images and fonts", async ({ page, account }) => {
      const { short_url } = await createSamplePage(account, { theme })

      await page.goto(short_url, { waitUntil: "networkidle" })

      const requests = (await page.requests()).filter(
        (request) => !["image", "font"].includes(request.resourceType()),
      )
      const sizes = await Promise.all(requests.map((request) => request.sizes()))
      const byteCount = sizes.reduce((total, size) => total + size.responseBodySize, 0)
      test.info().annotations.push({ type: "bytes", description: String(byteCount) })
      expect(byteCount).toBeGreaterThan(0)
      expect(byteCount).toBeLessThan(MAX_PAGE_BYTES)
    })

    test("does not shift when images and fonts arrive late", async ({ page, account }) => {
      const { short_url } = await createSamplePage(account, { theme })
      await page.setViewportSize({ width: 390, height: 2000 })
      await page.route("**/app/{static,media}/**", async (route) => {
        await delay(ASSET_DELAY_MILLISECONDS)
        await route.continue()
      })

      await page.goto(short_url, { waitUntil: "networkidle" })

      expect(await measureLayoutShift(page)).toBe(0)
    })

    // axe cannot measure contrast on a gradient, so each end colour is checked as a flat one.
    for (const bg of new Set([theme.bg, theme.bg2 ?? theme.bg])) {
      test(`has no axe violations on ${bg}`, async ({ page, account }) => {
        const { short_url } = await createSamplePage(account, {
          theme: { ...theme, bg, bg2: null },
        })

        await page.goto(short_url)

        expect(await findAxeViolations(page)).toEqual([])
      })
    }
  })
}

test("the security policy blocks none of the page's own styles", async ({ page, account }) => {
  await page.goto((await createSamplePage(account)).short_url, { waitUntil: "networkidle" })

  const messages = await page.consoleMessages()

  expect(messages.filter((message) => message.type() === "error").map(String)).toEqual([])
})

test("long words do not widen a small phone's page", async ({ page, account }) => {
  const text = "W".repeat(120)
  const { short_url } = await createSamplePage(account, {
    title: text,
    blocks: [
      { type: "link_button", data: { label: text, url: "https://example.org" } },
      { type: "video_embed", data: { title: text, url: "https://vimeo.com/1" } },
      { type: "contact", data: { name: text, organization: text, address: text } },
    ],
  })
  await page.setViewportSize({ width: 320, height: 640 })

  await page.goto(short_url)

  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320)
})

test.describe("without JavaScript", () => {
  test.use({ javaScriptEnabled: false })

  test("no third party is contacted before a visitor plays", async ({ page, account }) => {
    const { short_url } = await createSamplePage(account)

    await page.goto(short_url, { waitUntil: "networkidle" })

    const origins = (await page.requests()).map((request) => new URL(request.url()).origin)
    expect(new Set(origins)).toEqual(new Set([new URL(short_url).origin]))
  })

  test("a tap on a poster loads the player in place", async ({ page, account }) => {
    const { short_url } = await createSamplePage(account)
    await page.route("https://www.youtube-nocookie.com/**", (route) =>
      route.fulfill({
        contentType: "text/plain",
        body: `${route.request().url()} from ${route.request().headers().referer}`,
      }),
    )
    await page.goto(short_url)
    const player = page.getByTitle("Live at the Harbour").contentFrame()

    await player.getByRole("link", { name: "Play Live at the Harbour" }).click()

    await expect(player.locator("body")).toContainText(`start=90 from ${new URL("/", short_url)}`)
  })

  test("a tap on a button is counted", async ({ page, account }) => {
    const { id, short_url } = await createSamplePage(account)
    await page.goto(short_url)

    const destinationRequest = page.waitForRequest("https://example.org/tour")
    await page.getByRole("link", { name: "Tour dates" }).click()
    await destinationRequest

    await expect
      .poll(() => account.api.get("/api/pages/{page_id}/taps", { path: { page_id: id } }))
      .toMatchObject({ items: [{ destination_url: "https://example.org/tour", tap_count: 1 }] })
  })

  test("Save contact downloads a contact card", async ({ page, account }) => {
    await page.goto((await createSamplePage(account)).short_url)

    const download = page.waitForEvent("download")
    await page.getByRole("link", { name: "Save contact" }).click()

    expect(await readFile(await (await download).path(), "utf8")).toContain("FN:Ida Marsh")
  })
})
