import type { APIRequestContext, Page } from "@playwright/test"

import { expect, openApp, openTab, pressButton, test } from "../support/fixtures"
import { type Account, createUniqueSlug, getApiUrl } from "../support/server"

const URL_A = "https://a.example/"
const URL_B = "https://b.example/"

/** Creates a link to `URL_B` in the editor, with one option set. Returns its short URL. */
async function createLinkInEditor(
  page: Page,
  account: Account,
  optionName: RegExp,
  fillOption: () => Promise<void>,
): Promise<string> {
  const slug = createUniqueSlug("link")
  await openApp(page, account)
  await openTab(page, "Links")
  await pressButton(page, "Create")
  await page.getByLabel("Destination", { exact: true }).fill(URL_B)
  await page.getByLabel("Short link").fill(slug)
  await pressButton(page, optionName)
  await fillOption()
  await pressButton(page, "Done")
  await pressButton(page, "Create link")
  await expect(page.getByText("Where visitors go")).toBeVisible()
  return `${getApiUrl()}/${slug}`
}

async function getLocation(
  request: APIRequestContext,
  shortUrl: string,
  headers: Record<string, string> = {},
): Promise<string | undefined> {
  return (await request.get(shortUrl, { headers, maxRedirects: 0 })).headers().location
}

test("acceptance 4: a link that has ended shows the expired page and badge", async ({
  page,
  account,
  visitorPage,
}) => {
  const shortUrl = await createLinkInEditor(page, account, /Schedule and limit/, async () => {
    await pressButton(page, "Set end")
    await page.getByLabel("End", { exact: true }).fill("2020-01-01T12:00")
  })
  await pressButton(page, "Back")
  await expect(page.getByRole("button", { name: /b\.example/ })).toContainText("Expired")

  await visitorPage.goto(shortUrl)
  await expect(visitorPage.getByRole("heading")).toHaveText("This link has expired")
})

test("acceptance 5: with a click limit of 1, the second open shows expired", async ({
  page,
  account,
  request,
  visitorPage,
}) => {
  const shortUrl = await createLinkInEditor(page, account, /Schedule and limit/, () =>
    page.getByLabel("Click limit").fill("1"),
  )
  expect(await getLocation(request, shortUrl)).toBe(URL_B)

  await visitorPage.goto(shortUrl)
  await expect(visitorPage.getByRole("heading")).toHaveText("This link has expired")
})

test("acceptance 6: a wrong password shows an error, and the right one redirects", async ({
  page,
  account,
  visitorPage,
}) => {
  const shortUrl = await createLinkInEditor(page, account, /Password/, () =>
    page.getByLabel("Password", { exact: true }).fill("abcd"),
  )
  await visitorPage.goto(shortUrl)
  await visitorPage.getByLabel("Password").fill("wrong")
  await pressButton(visitorPage, "Continue")
  await expect(visitorPage.getByRole("alert")).toContainText("That password isn’t right")

  const destinationRequest = visitorPage.waitForRequest(URL_B)
  await visitorPage.getByLabel("Password").fill("abcd")
  await pressButton(visitorPage, "Continue")
  await destinationRequest
})

test("acceptance 7: a rule for Germany sends DE to A and other countries to B", async ({
  page,
  account,
  request,
}) => {
  const shortUrl = await createLinkInEditor(page, account, /Targeting/, async () => {
    await pressButton(page, "Country")
    await page.getByLabel("Search countries").fill("germ")
    await pressButton(page, /Germany/)
    await page.getByLabel("Rule 1 goes to").fill(URL_A)
  })

  expect(await getLocation(request, shortUrl, { "CF-IPCountry": "DE" })).toBe(URL_A)
  expect(await getLocation(request, shortUrl, { "CF-IPCountry": "FR" })).toBe(URL_B)
})

test("acceptance 8: a 50/50 rotation gives each address 70 to 130 of 200 visits", async ({
  page,
  account,
  request,
}) => {
  const shortUrl = await createLinkInEditor(page, account, /A\/B rotation/, async () => {
    await pressButton(page, "Add a second destination")
    await page.getByLabel("Destination B").fill(URL_A)
  })
  const locations = []
  for (let index = 0; index < 200; index++) locations.push(await getLocation(request, shortUrl))

  for (const url of [URL_A, URL_B]) {
    const visitCount = locations.filter((location) => location === url).length
    expect(visitCount).toBeGreaterThanOrEqual(70)
    expect(visitCount).toBeLessThanOrEqual(130)
  }
})
