import { chooseProviderButton } from "../support/account"
import { expect, openApp, pressButton, test } from "../support/fixtures"
import { captureScreen } from "../support/screenshots"
import { createUniqueEmail } from "../support/server"

test("email sign-in", async ({ page }) => {
  await openApp(page)
  await expect(page.getByText("Continue with Apple")).toBeVisible()
  await captureScreen(page, "sign-in")

  await pressButton(page, "Send me a code")
  await captureScreen(page, "sign-in-invalid")

  await page.getByLabel("Email").fill(createUniqueEmail().slice(24))
  await pressButton(page, "Send me a code")
  await page.getByLabel("6-digit code").fill("482")
  await captureScreen(page, "sign-in-code")

  await page.getByLabel("6-digit code").fill("482913")
  await expect(page.getByText(/That code isn’t right/)).toBeVisible()
  await captureScreen(page, "sign-in-code-incorrect")
})

test("social sign-in", async ({ page, context }) => {
  await openApp(page)
  await chooseProviderButton(page, "Apple", "Cancel")
  await expect(page.getByText("Sign-in was cancelled.")).toBeVisible()
  await captureScreen(page, "sign-in-cancelled")

  // The provider answers with a code that its token endpoint rejects.
  const popup = page.waitForEvent("popup")
  await pressButton(page, "Continue with Google")
  const identityButton = (await popup).getByRole("button").first()
  await identityButton.evaluate((button) => button.setAttribute("value", "unknown"))
  await identityButton.click({ noWaitAfter: true })
  await expect(page.getByText("Sign-in didn’t finish.")).toBeVisible()
  await captureScreen(page, "sign-in-failed")

  await chooseProviderButton(page, "Google", "grace@mail.example")
  await expect(page.getByText("Confirm your email")).toBeVisible()
  await captureScreen(page, "sign-in-confirm-email")

  await pressButton(page, "Back")
  await context.setOffline(true)
  await captureScreen(page, "sign-in-offline")
})
