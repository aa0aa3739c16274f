import { expect, openApp, pressButton, test } from "../support/fixtures"
import { captureScreen } from "../support/screenshots"
import { createUniqueEmail } from "../support/server"

test("email sign-in", async ({ page }) => {
  await openApp(page)
  await expect(page.getByLabel("Email")).toBeVisible()
  await captureScreen(page, "sign-in")

  await page.getByLabel("Email").fill(createUniqueEmail().slice(24))
  await pressButton(page, "Send me a code")
  await page.getByLabel("6-digit code").fill("482")
  await captureScreen(page, "sign-in-code")
})
