import type { Page } from "@playwright/test"

import { expect, openApp, openTab, pressButton, test } from "../support/fixtures"
import {
  createLogoPng,
  decodeWithZxing,
  downloadWithButton,
  getCentreColor,
  LOGO_COLOR,
  pickPhotoWithButton,
  scanWithCamera,
} from "../support/qr-codes"

const WIFI_TEXT = "WIFI:T:WPA;S:Harbour Café;P:flat-white;;"

async function fillWifiCode(page: Page) {
  await openTab(page, "QR codes")
  await pressButton(page, "Create")
  await pressButton(page, "Wi-Fi")
  await page.getByLabel("Network name").fill("Harbour Café")
  await page.getByLabel("Password").fill("flat-white")
}

async function addLogo(page: Page) {
  await openTab(page, "Logo")
  await pickPhotoWithButton(page, "Choose logo", createLogoPng())
  await expect(page.getByText("H, for the logo")).toBeVisible()
}

async function saveCode(page: Page) {
  await pressButton(page, "Save")
  await expect(page.getByRole("button", { name: "Share PNG" })).toBeHidden()
}

/** Prints an A4 sheet in `paperPage`, and returns the text of every code on it. */
async function printAndScanSheet(page: Page, paperPage: Page) {
  await pressButton(page, "Print sheet")
  await pressButton(page, "8 cm")
  await paperPage.setContent((await downloadWithButton(page, "Share PDF")).toString())
  await pressButton(page, "Done")
  const pdf = (await paperPage.pdf({ preferCSSPageSize: true })).toString("latin1")
  expect(pdf.match(/\/Type \/Page\b/g)).toHaveLength(1)
  await paperPage.setViewportSize({ width: 1240, height: 1754 })
  return (await decodeWithZxing(await paperPage.screenshot())).map(({ text }) => text)
}

test("acceptance 10: the reader returns the exact string of a Wi-Fi code with a logo", async ({
  page,
  account,
}) => {
  await openApp(page, account)
  await fillWifiCode(page)
  await addLogo(page)
  const png = await downloadWithButton(page, "Save to photos")
  expect(getCentreColor(png)).toEqual(LOGO_COLOR)
  await saveCode(page)

  await pressButton(page, "Scan a code")
  await pickPhotoWithButton(page, "Choose a photo", png)

  await expect(page.getByTestId("scanned-text")).toHaveText(WIFI_TEXT)
  expect((await account.api.get("/api/qr", {})).items).toMatchObject([{ ecc: "H" }])
})

test("a café prints Wi-Fi and menu codes, and later changes the menu's address", async ({
  page,
  account,
  visitorPage,
}) => {
  test.slow()
  await openApp(page, account)
  await fillWifiCode(page)
  expect(await printAndScanSheet(page, visitorPage)).toEqual(Array(6).fill(WIFI_TEXT))
  await saveCode(page)

  await pressButton(page, "New QR code")
  await page.getByLabel("Web address").fill("cafe.example.org/winter")
  await page.getByLabel("Name in your list").fill("Table menu")
  await page.getByRole("switch", { name: "Trackable" }).click()
  await expect(page.getByText(/^Goes through/)).toBeVisible()
  const [printedUrl] = await printAndScanSheet(page, visitorPage)
  await saveCode(page)

  await pressButton(page, /Table menu/)
  await page.getByLabel("Destination").fill("cafe.example.org/summer")
  await saveCode(page)

  const destinationRequest = visitorPage.waitForRequest("https://cafe.example.org/summer")
  await visitorPage.evaluate((url) => location.assign(url), printedUrl!)
  await destinationRequest
  await expect
    .poll(() => account.api.get("/api/analytics", {}))
    .toMatchObject({ total_count: 1, referrers: [{ value: "(qr)", visit_count: 1 }] })
})

test("a saved Wi-Fi code with a logo is shared offline", async ({ page, account, context }) => {
  await openApp(page, account)
  await fillWifiCode(page)
  await addLogo(page)
  await saveCode(page)
  await expect(page.getByRole("button", { name: /Harbour Café/ })).toBeVisible()

  await context.setOffline(true)
  await pressButton(page, /Harbour Café/)

  const png = await downloadWithButton(page, "Share PNG")
  expect(await decodeWithZxing(png)).toEqual([{ text: WIFI_TEXT, ecc: "H" }])
  expect(getCentreColor(png)).toEqual(LOGO_COLOR)
})

test("scanning one's own code offers its link", async ({ page, account }) => {
  const body = { destination_url: "https://example.org/menu" }
  const link = await account.api.post("/api/links", { body })
  await openApp(page, account)
  await openTab(page, "QR codes")
  await pressButton(page, "Scan a code")
  await scanWithCamera(page, `${link.short_url}?qr=1`)
  await pressButton(page, /Open your link in Waypost/)

  await expect(page.getByRole("heading", { name: link.slug }).last()).toBeVisible()
})

test("a colour chosen with a slider is saved", async ({ page, account }) => {
  await openApp(page, account)
  await fillWifiCode(page)
  await openTab(page, "Colours")
  await pressButton(page, /Code colour/)
  // A click lands in the middle of the track.
  await page.getByRole("slider", { name: "Lightness" }).click()
  await pressButton(page, "Done")
  await saveCode(page)

  expect((await account.api.get("/api/qr", {})).items).toMatchObject([{ fg: "#808080" }])
})
