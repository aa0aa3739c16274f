import type { Route } from "@playwright/test"

import { expect, openApp, pressButton, test } from "../support/fixtures"
import { chooseCsvFile, openImportExport } from "../support/link-transfer"
import { captureScreen } from "../support/screenshots"
import { createAccount, createUniqueSlug } from "../support/server"

const IMPORT_URL_PATTERN = "**/api/links/import*"

test("import preview, progress and report", async ({ page, account }) => {
  const [ownSlug, takenSlug] = [createUniqueSlug("menu"), createUniqueSlug("jobs")]
  const destination_url = "https://example.com/menu"
  await account.api.post("/api/links", { body: { slug: ownSlug, destination_url } })
  await (
    await createAccount()
  ).api.post("/api/links", { body: { slug: takenSlug, destination_url } })
  await openApp(page, account)
  await openImportExport(page)
  await captureScreen(page, "import-export")

  await chooseCsvFile(page, "links-november.csv", [
    "Slug,Destination URL,Has password",
    `${createUniqueSlug("autumn-collection-lookbook-2027")},https://example.org/autumn?utm_source=mail`,
    `${takenSlug},https://example.org/careers`,
    `${createUniqueSlug("press")},https://example.org/press-kit,yes`,
    "opening_hours,https://example.org/hours",
    `${ownSlug},${destination_url}`,
    ...Array.from({ length: 1200 }, (_, index) => `,https://example.org/products/${index}`),
  ])
  await expect(page.getByLabel("To import: 1202")).toBeVisible()
  await captureScreen(page, "import-preview")

  const heldRoutes: Route[] = []
  await page.route(IMPORT_URL_PATTERN, (route) => heldRoutes.push(route))
  await pressButton(page, "Import 1,202 links")
  await captureScreen(page, "import-saving")
  await heldRoutes[0]!.fulfill({ status: 503, json: { code: "unavailable" } })
  await expect(page.getByRole("alert")).toBeVisible()
  await captureScreen(page, "import-failed")

  await page.unroute(IMPORT_URL_PATTERN)
  await pressButton(page, "Retry")
  await expect(page.getByLabel("Imported: 1202")).toBeVisible()
  await captureScreen(page, "import-report")
})

test("import of an unusable file, while loading and offline", async ({
  page,
  account,
  context,
}) => {
  await openApp(page, account)
  await openImportExport(page)
  await chooseCsvFile(page, "prices.csv", ["Product,Price", "Tea,3"])
  await expect(page.getByText(/No column of links/)).toBeVisible()
  await captureScreen(page, "import-invalid-file")

  await page.route(IMPORT_URL_PATTERN, () => {})
  await chooseCsvFile(page, "links.csv", ["https://example.org/"])
  await captureScreen(page, "import-checking")

  await pressButton(page, "Remove file")
  await context.setOffline(true)
  await captureScreen(page, "import-export-offline")
})
