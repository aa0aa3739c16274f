import type { Page } from "@playwright/test"

import { chooseProviderButton, openSettings } from "../support/account"
import { expect, openApp, openTab, pressButton, test } from "../support/fixtures"
import { createAccount, createUniqueSlug, getApiUrl, readSignInCode } from "../support/server"

async function signInByEmail(page: Page, email: string): Promise<void> {
  await page.getByLabel("Email").fill(email)
  await pressButton(page, "Send me a code")
  await page.getByLabel("6-digit code").fill(await readSignInCode(email))
}

function getBackgroundColor(page: Page): Promise<string> {
  return page.evaluate(() => getComputedStyle(document.body).backgroundColor)
}

test("acceptance 12: a deleted account starts empty, and its short URLs are not found", async ({
  page,
  account,
  visitorPage,
}) => {
  const slug = createUniqueSlug("spring")
  const shortUrl = `${getApiUrl()}/${slug}`
  await account.api.post("/api/links", { body: { destination_url: "https://example.org", slug } })
  expect((await page.request.get(shortUrl, { maxRedirects: 0 })).status()).toBe(302)
  await openApp(page, account)
  await openTab(page, "Links")
  await expect(page.getByText(slug).last()).toBeVisible()

  await openSettings(page)
  await pressButton(page, "Delete account")
  await pressButton(page, "Delete everything")
  await expect(page.getByText("Account deleted")).toBeVisible()

  await visitorPage.goto(shortUrl)
  await expect(visitorPage.getByRole("heading", { name: "Link not found" })).toBeVisible()
  await signInByEmail(page, account.user.email)
  await openTab(page, "Links")
  await expect(page.getByText("No links yet")).toBeVisible()
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(slug)
})

for (const [provider, email] of [
  ["Google", "ada@team.example"],
  ["Apple", "k7x2m9@relay.example"],
] as const) {
  test(`signs in with ${provider}`, async ({ page }) => {
    await openApp(page)
    await chooseProviderButton(page, provider, email)
    await openSettings(page)

    await expect(page.getByText(email).last()).toBeVisible()
  })
}

test("an address that Google does not host needs one email code", async ({ page }) => {
  const email = "grace@mail.example"
  await openApp(page)
  await chooseProviderButton(page, "Google", email)
  await page.getByLabel("6-digit code").fill(await readSignInCode(email))
  await openSettings(page)
  await pressButton(page, "Sign out")

  await chooseProviderButton(page, "Google", email)
  await expect(page.getByRole("tab", { name: "Home" })).toBeVisible()

  // The fake provider's identities are fixed, so this one is unlinked for other tests.
  await (await createAccount(email)).api.delete("/api/account", {})
})

test("declining at the provider returns to the sign-in screen", async ({ page }) => {
  await openApp(page)
  await chooseProviderButton(page, "Apple", "Cancel")

  await expect(page.getByText("Sign-in was cancelled.")).toBeVisible()
})

test("signing out everywhere ends another device's session", async ({ page, account }) => {
  const otherDevice = await createAccount(account.user.email)
  await openApp(page, account)
  await openSettings(page)
  await pressButton(page, "Sign out everywhere")
  await expect(page.getByText("Sign out everywhere?")).toBeVisible()
  await pressButton(page, "Sign out everywhere")
  await expect(page.getByText("Signed out on all devices")).toBeVisible()

  await expect(otherDevice.api.get("/api/links", {})).rejects.toMatchObject({ status: 401 })
})

test("the appearance outlasts a sign-out, and can be changed afterwards", async ({
  page,
  account,
}) => {
  await openApp(page, account)
  await openSettings(page)
  await openTab(page, "Dark")
  await pressButton(page, "Sign out")
  await signInByEmail(page, account.user.email)
  await openSettings(page)
  expect(await getBackgroundColor(page)).toBe("rgb(18, 18, 18)")

  await openTab(page, "Light")
  await expect.poll(() => getBackgroundColor(page)).toBe("rgb(255, 255, 255)")
})
