import type { Route } from "@playwright/test"

import { expect, openApp, openTab, pressButton, test } from "../support/fixtures"
import { createLogoPng, pickPhotoWithButton, scanWithCamera } from "../support/qr-codes"
import { captureScreen } from "../support/screenshots"
import { createUniqueSlug, getDemoAccount } from "../support/server"

const LONG_PRESS_MILLISECONDS = 800

test("QR list and editor", async ({ page, context }) => {
  await openApp(page, await getDemoAccount())
  await openTab(page, "QR codes")
  await expect(page.getByText("Guest Wi-Fi")).toBeVisible()
  await captureScreen(page, "qr-list")

  await page.getByRole("button", { name: /Table menu/ }).click({ delay: LONG_PRESS_MILLISECONDS })
  await captureScreen(page, "qr-delete")
  await pressButton(page, "Cancel")

  await context.setOffline(true)
  await captureScreen(page, "qr-list-offline")
  await context.setOffline(false)

  await pressButton(page, /Guest Wi-Fi/)
  await expect(page.getByText(/^Scans well/)).toBeVisible()
  for (const panel of ["Content", "Logo", "Frame", "Colours"]) {
    await openTab(page, panel)
    await captureScreen(page, `qr-editor-${panel.toLowerCase()}`)
  }

  await pressButton(page, "Print sheet")
  await expect(page.locator('img[src^="data:image/png"]').first()).toBeVisible()
  await captureScreen(page, "qr-print-sheet")
  await pressButton(page, "Done")

  await pressButton(page, /Gradient/)
  await captureScreen(page, "qr-gradient-sheet")
  await pressButton(page, "Done")

  await pressButton(page, /Background/)
  await page.getByLabel("Hex code").fill("#C084FC")
  await captureScreen(page, "qr-low-contrast")
})

test("new QR code", async ({ page, account, context }) => {
  await openApp(page, account)
  await openTab(page, "QR codes")
  await expect(page.getByText("No QR codes yet")).toBeVisible()
  await captureScreen(page, "qr-list-empty")

  await pressButton(page, "Create")
  await captureScreen(page, "qr-editor-new")

  await openTab(page, "Colours")
  await pressButton(page, /Error correction/)
  await captureScreen(page, "qr-error-correction-sheet")
  await pressButton(page, "Done")
  await openTab(page, "Content")

  await pressButton(page, "Event")
  await pressButton(page, "Save")
  await captureScreen(page, "qr-editor-invalid")

  await pressButton(page, "Phone")
  await page.getByLabel("Phone number").fill("+44 20 7946 0000")
  await page.evaluate(() => sessionStorage.setItem("permission:photos", "denied"))
  await pressButton(page, "Save to photos")
  await expect(page.getByText("Photo access is off")).toBeVisible()
  await captureScreen(page, "qr-editor-photos-denied")

  await pressButton(page, "Not now")
  await context.setOffline(true)
  await captureScreen(page, "qr-editor-offline")
})

test("QR code of a renamed link", async ({ page, account }) => {
  const url = "https://cafe.example.org/menu"
  const link = await account.api.post("/api/links", { body: { destination_url: url } })
  await account.api.post("/api/qr", {
    body: { name: "Table menu", template: "url", payload: { url }, link_id: link.id },
  })
  await account.api.patch("/api/links/{link_id}", {
    path: { link_id: link.id },
    body: { slug: createUniqueSlug("menu") },
  })
  await openApp(page, account)
  await openTab(page, "QR codes")
  await pressButton(page, /Table menu/)
  await captureScreen(page, "qr-editor-link-renamed")

  await pressButton(page, "Close")
  await page.getByLabel("Search QR codes").fill("poster")
  await expect(page.getByText("No matching codes")).toBeVisible()
  await captureScreen(page, "qr-list-no-match")
})

test("QR list while loading and after an error", async ({ page, account }) => {
  await openApp(page, account)
  const heldRequest = new Promise<Route>((resolve) => void page.route(/\/api\/qr\?/, resolve))
  await openTab(page, "QR codes")
  await captureScreen(page, "qr-list-loading")

  await (await heldRequest).fulfill({ status: 503, json: {} })
  await expect(page.getByText("That didn’t load")).toBeVisible()
  await captureScreen(page, "qr-list-error")
})

test("QR reader", async ({ page, account }) => {
  await openApp(page, account)
  await openTab(page, "QR codes")
  await pressButton(page, "Scan a code")
  await captureScreen(page, "qr-reader")

  await scanWithCamera(page, "WIFI:T:WPA;S:Harbour Café;P:flat-white;;")
  await captureScreen(page, "qr-reader-result")

  await page.evaluate(() => sessionStorage.setItem("permission:camera", "denied"))
  await pressButton(page, "Scan another")
  await pickPhotoWithButton(page, "Choose a photo", createLogoPng())
  await expect(page.getByText(/^No QR code found/)).toBeVisible()
  await captureScreen(page, "qr-reader-denied")
})
