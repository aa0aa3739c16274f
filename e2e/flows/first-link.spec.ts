import { expect, openApp, openTab, pressButton, test } from "../support/fixtures"
import { createUniqueEmail, createUniqueSlug, getApiUrl, readSignInCode } from "../support/server"

test("acceptance 1: a fresh account's link list shows 'No links yet'", async ({ page }) => {
  const email = createUniqueEmail()
  await openApp(page)
  await page.getByLabel("Email").fill(email)
  await pressButton(page, "Send me a code")
  await page.getByLabel("6-digit code").fill(await readSignInCode(email))
  await openTab(page, "Links")

  await expect(page.getByText("No links yet")).toBeVisible()
})

test("acceptance 2: a new link redirects and its visit is counted", async ({
  page,
  account,
  visitorPage,
}) => {
  const slug = createUniqueSlug("spring")
  await openApp(page, account)
  await openTab(page, "Links")
  await pressButton(page, "Create")
  await page.getByLabel("Destination", { exact: true }).fill("https://example.org")
  await page.getByLabel("Short link").fill(slug)
  await pressButton(page, "Create link")
  await expect(page.getByRole("heading", { name: slug }).last()).toBeVisible()

  const destinationRequest = visitorPage.waitForRequest("https://example.org/")
  await visitorPage.evaluate((url) => location.assign(url), `${getApiUrl()}/${slug}`)
  await destinationRequest

  await expect.poll(async () => (await account.api.get("/api/analytics", {})).total_count).toBe(1)
})

test("acceptance 3: a slug in another case shows 'Slug taken'", async ({ page, account }) => {
  const slug = createUniqueSlug("spring")
  await account.api.post("/api/links", { body: { destination_url: "https://example.org", slug } })
  await openApp(page, account)
  await openTab(page, "Links")
  await pressButton(page, "New link")
  await page.getByLabel("Destination", { exact: true }).fill("https://example.com")
  await page.getByLabel("Short link").fill(slug.replace("s", "S"))
  await pressButton(page, "Create link")

  await expect(page.getByText("Slug taken")).toBeVisible()
})
