import { readFile } from "node:fs/promises"

import type { Page } from "@playwright/test"

import { expect, openApp, pressButton, test } from "../support/fixtures"
import { chooseCsvFile, openImportExport } from "../support/link-transfer"
import { createUniqueSlug, getApiUrl } from "../support/server"

const URL_A = "https://example.org/sale"
const URL_B = "https://example.org/sale-video"
const VISIT_COUNT = 40

async function downloadCsv(page: Page, buttonName: string): Promise<string> {
  const download = page.waitForEvent("download")
  await pressButton(page, buttonName)
  return readFile(await (await download).path(), "utf8")
}

test("a marketer imports links, runs an A/B campaign and exports the result", async ({
  page,
  account,
  request,
}) => {
  const slug = createUniqueSlug("sale")
  const locations: (string | undefined)[] = []
  await openApp(page, account)

  await test.step("import a Bitly export", async () => {
    await openImportExport(page)
    await chooseCsvFile(page, "bitly.csv", [
      "Link,Custom Link,Date created,Title,Destination URL,Engagements,Status",
      `sho.rt/7hQ2,sho.rt/${slug},2025-11-02,Winter sale,${URL_A},310,Active`,
      `sho.rt/${createUniqueSlug("shops")},,2025-12-01,Our shops,https://example.org/shops,4,Active`,
    ])
    await pressButton(page, "Import 2 links")
    await pressButton(page, "View links")
  })

  await test.step("split the imported link between two pages", async () => {
    await pressButton(page, new RegExp(slug))
    await pressButton(page, "Edit")
    await pressButton(page, /A\/B rotation/)
    await pressButton(page, "Add a second destination")
    await page.getByLabel("Destination B").fill(URL_B)
    await pressButton(page, "Done")
    await pressButton(page, /^Save/)
    await expect(page.getByRole("button", { name: /^Save/ })).toBeHidden()
  })

  await test.step("receive visitors", async () => {
    for (let index = 0; index < VISIT_COUNT; index++) {
      const response = await request.get(`${getApiUrl()}/${slug}`, { maxRedirects: 0 })
      locations.push(response.headers().location)
    }
    await expect
      .poll(async () => (await account.api.get("/api/analytics", {})).total_count)
      .toBe(VISIT_COUNT)
  })

  await test.step("export the clicks of each variant", async () => {
    await pressButton(page, /analytics/i)
    const csv = await downloadCsv(page, "Export as CSV")
    for (const url of [URL_A, URL_B]) {
      const visitCount = locations.filter((location) => location === url).length
      expect(csv).toContain(`"Destination","${url}",${visitCount}\r\n`)
    }
  })

  await test.step("export the links", async () => {
    await pressButton(page, "Back")
    await pressButton(page, "Back")
    await openImportExport(page)
    const csv = await downloadCsv(page, "Export all links")
    const row = csv.split("\r\n").find((line) => line.startsWith(`"${slug}"`))
    expect(row).toContain(`"2025-11-02T00:00:00+00:00",${VISIT_COUNT},310,`)
    expect(row).toContain(URL_B)
  })
})

test("the preview of 50,000 rows renders only the visible ones", async ({ page, account }) => {
  const urls = Array.from({ length: 49_999 }, (_, index) => `https://example.org/${index}`)
  await openApp(page, account)
  await openImportExport(page)

  await chooseCsvFile(page, "catalogue.csv", [...urls, "not a link"])

  await expect(page.getByLabel("To import: 49999")).toBeVisible({ timeout: 20_000 })
  expect(await page.getByText(/^Row [\d,]+ /).count()).toBeLessThan(50)
  await pressButton(page, "Problems")
  await expect(page.getByText("Row 50,000")).toBeVisible()
})
