import type { Schemas } from "@/services/api/types"

import { expect, pressButton, test } from "../support/fixtures"
import { captureScreen } from "../support/screenshots"
import { type Account, getApiUrl } from "../support/server"

type LinkFields = Partial<Schemas["LinkCreate"]>

const FIELDS_BY_PAGE: Record<string, LinkFields> = {
  warning: { sensitive: true },
  expired: { end_at: "2020-01-01T00:00:00Z" },
  scheduled: { start_at: "2999-01-01T00:00:00Z" },
  "not-found": { enabled: false },
}

async function createShortUrl({ api }: Account, fields: LinkFields): Promise<string> {
  const body = { destination_url: "https://example.org/", ...fields }
  return `${getApiUrl()}/${(await api.post("/api/links", { body })).slug}`
}

for (const [name, fields] of Object.entries(FIELDS_BY_PAGE)) {
  test(`visitor's ${name} page`, async ({ page, account }) => {
    await page.goto(await createShortUrl(account, fields))
    await captureScreen(page, `visitor-${name}`)
  })
}

test("visitor's password gate", async ({ page, account }) => {
  await page.goto(await createShortUrl(account, { password: "abcd" }))
  await captureScreen(page, "visitor-password")

  await page.getByLabel("Password").fill("wrong")
  await pressButton(page, "Continue")
  await expect(page.getByRole("alert")).toBeVisible()
  await captureScreen(page, "visitor-password-wrong")
})

test("visitor's error page", async ({ page, account }) => {
  await page.goto(await createShortUrl(account, { password: "abcd" }))
  // A body over the 1 MB limit is the one failure that a healthy server shows this page for.
  await page.getByLabel("Password").fill("a".repeat(1_000_001))
  await pressButton(page, "Continue")
  await expect(page.getByRole("heading")).toHaveText("Something went wrong")
  await captureScreen(page, "visitor-error")
})

test.describe("as a bot", () => {
  test.use({ userAgent: "WhatsApp/2.23.20.0 A" })

  test("visitor's page for a link with a click limit", async ({ page, account }) => {
    await page.goto(await createShortUrl(account, { click_limit: 1 }))
    await captureScreen(page, "visitor-withheld")
  })
})
