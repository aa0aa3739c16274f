import { openSettings } from "../support/account"
import { expect, openApp, pressButton, test } from "../support/fixtures"
import { captureScreen } from "../support/screenshots"
import { createAccount } from "../support/server"

test("settings and its confirmations", async ({ page }) => {
  await openApp(page, await createAccount("maya@studio.example"))
  await openSettings(page)
  await expect(page.getByText("Default domain")).toBeVisible()
  await captureScreen(page, "settings")

  await pressButton(page, "Sign out everywhere")
  await captureScreen(page, "settings-sign-out-everywhere")

  await pressButton(page, "Cancel")
  await pressButton(page, "Delete account")
  await captureScreen(page, "settings-delete-account")
})

test("settings offline, with a long email address", async ({ page, account, context }) => {
  await openApp(page, account)
  await openSettings(page)
  await context.setOffline(true)
  await captureScreen(page, "settings-offline")
})
