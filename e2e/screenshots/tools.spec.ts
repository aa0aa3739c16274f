import type { ToolId } from "@/lib/tools/registry"

import { expect, openApp, openTab, pressButton, test } from "../support/fixtures"
import { captureScreen } from "../support/screenshots"
import { openGuestHub, openTool, runExample, runWithText } from "../support/tools"

// Between them, these show every kind of field and result.
const RESULT_TOOL_IDS: ToolId[] = [
  "dns",
  "thumbnail",
  "base64",
  "color",
  "utm",
  "password",
  "json",
  "markdown",
  "sql",
  "exif",
  "text-to-speech",
]

test("tool hub", async ({ page, account }) => {
  await openApp(page, account)
  await openTab(page, "Tools")
  for (const toolId of ["base64", "utm", "qr-reader"] as const) {
    await openTool(page, toolId)
    await pressButton(page, "Add to favourites")
    await pressButton(page, "Back")
  }
  await page.getByRole("heading", { name: "Favourites" }).scrollIntoViewIfNeeded()
  await captureScreen(page, "tool-hub")

  await page.getByLabel("Search 45 tools").fill("url")
  await captureScreen(page, "tool-hub-search")

  await page.getByLabel("Search 45 tools").fill("horoscope")
  await captureScreen(page, "tool-hub-no-match")
})

test("guest hub and the QR reader's tool", async ({ page }) => {
  await openGuestHub(page)
  await captureScreen(page, "tool-hub-guest")

  await openTool(page, "qr-reader")
  await captureScreen(page, "tool-qr-reader")
})

test("a server tool's result and history", async ({ page }) => {
  await openGuestHub(page)
  await openTool(page, "ssl")
  await captureScreen(page, "tool-empty")

  await runWithText(page, "Domain", "expired.example.org")
  await expect(page.getByText("History")).toBeVisible()
  await runExample(page)
  await expect(page.getByText("Valid certificate")).toBeVisible()
  await captureScreen(page, "tool-ssl")

  await pressButton(page, "Clear")
  await captureScreen(page, "tool-clear-history")
})

test("a server tool's other states", async ({ page, context }) => {
  await openGuestHub(page)
  await openTool(page, "headers")
  await runWithText(page, "Web address", "unreachable.example.org")
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible()
  await captureScreen(page, "tool-error")

  await context.setOffline(true)
  await captureScreen(page, "tool-offline")

  await context.setOffline(false)
  await page.route("**/api/tools/headers", () => {})
  await runExample(page)
  await captureScreen(page, "tool-loading")
})

test("invalid input and denied photo access", async ({ page }) => {
  await openGuestHub(page)
  await openTool(page, "json")
  await runWithText(page, "JSON", '{\n  "slug": "spring"\n  "clicks": 4812\n}')
  await captureScreen(page, "tool-invalid")

  await pressButton(page, "Back")
  await openTool(page, "exif")
  await page.evaluate(() => sessionStorage.setItem("permission:photos", "denied"))
  await pressButton(page, /Choose a photo/)
  await captureScreen(page, "tool-permission-denied")
})

test("voice sheet", async ({ page }) => {
  await openGuestHub(page)
  await openTool(page, "text-to-speech")
  await pressButton(page, /^Voice/)
  await captureScreen(page, "tool-voices")
})

for (const toolId of RESULT_TOOL_IDS) {
  test(`result of ${toolId}`, async ({ page }) => {
    await openGuestHub(page)
    await openTool(page, toolId)
    await runExample(page)
    await expect(page.getByRole("heading", { name: "Result" })).toBeVisible()
    await captureScreen(page, `tool-${toolId}`)
  })
}
