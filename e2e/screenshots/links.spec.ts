import { expect, openApp, openTab, pressButton, test } from "../support/fixtures"
import { captureScreen } from "../support/screenshots"
import { getDemoAccount } from "../support/server"

test("link list, detail and editor", async ({ page }) => {
  await openApp(page, await getDemoAccount())
  await openTab(page, "Links")
  await expect(page.getByText("4,812").last()).toBeVisible()
  await captureScreen(page, "link-list")

  await pressButton(page, /spring/)
  await captureScreen(page, "link-detail")

  await pressButton(page, "Edit")
  await page.getByLabel("Title").fill("Summer sale")
  await captureScreen(page, "link-editor")

  await pressButton(page, "Close")
  await captureScreen(page, "link-editor-discard")
})

test("empty link list", async ({ page, account, context }) => {
  await openApp(page, account)
  await openTab(page, "Links")
  await expect(page.getByText("No links yet")).toBeVisible()
  await captureScreen(page, "link-list-empty")

  await context.setOffline(true)
  await captureScreen(page, "link-list-offline")

  await pressButton(page, "Open menu")
  await captureScreen(page, "drawer")
})
