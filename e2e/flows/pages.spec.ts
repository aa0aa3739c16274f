import path from "node:path"

import type { Page } from "@playwright/test"

import { expect, openApp, openTab, pressButton, test } from "../support/fixtures"
import { dragBlock, fillField, openPageDetail } from "../support/page-editor"
import { createUniqueSlug } from "../support/server"

const IMAGE_PATH = path.resolve(__dirname, "../../apps/mobile/assets/icon.png")

async function addBlock(page: Page, type: string, fields: Record<string, string>): Promise<void> {
  await pressButton(page, "Add a block")
  await pressButton(page, new RegExp(`^${type}`))
  for (const [label, text] of Object.entries(fields)) await fillField(page, label, text)
  await pressButton(page, "Done")
}

async function openBlankPage(page: Page, title: string, slug: string): Promise<void> {
  await openTab(page, "Pages")
  await pressButton(page, "Create")
  await pressButton(page, "Start with a blank page")
  await pressButton(page, /Name your page/)
  await fillField(page, "Title", title)
  await fillField(page, "Page address", slug)
  await pressButton(page, "Done")
}

async function publishAndCopyUrl(page: Page): Promise<string> {
  await pressButton(page, "Publish")
  await pressButton(page, "Copy")
  await expect(page.getByText("Link copied")).toBeVisible()
  return page.evaluate(() => navigator.clipboard.readText())
}

test("acceptance 9: the public page shows reordered blocks and the SEO title", async ({
  page,
  account,
  context,
}) => {
  await openApp(page, account)
  await openBlankPage(page, "Night Lanterns", createUniqueSlug("lanterns"))
  for (const text of ["First", "Second", "Third"])
    await addBlock(page, "Heading", { Heading: text })
  await dragBlock(page, 2, 0)
  await page.mouse.up()
  await expect(page.getByTestId("block-row").first()).toContainText("Third")
  await openTab(page, "Settings")
  await fillField(page, "SEO title", "Night Lanterns, folk duo")

  const pageUrl = await publishAndCopyUrl(page)
  const visitorPage = await context.newPage()
  await visitorPage.goto(pageUrl)

  await expect(visitorPage).toHaveTitle("Night Lanterns, folk duo")
  await expect(visitorPage.getByRole("heading", { level: 2 })).toHaveText([
    "Third",
    "First",
    "Second",
  ])
})

test("a band builds a page, shares it and reads the taps", async ({ page, account, context }) => {
  await openApp(page, account)
  await openTab(page, "Pages")
  await pressButton(page, "Create")
  await pressButton(page, /^Creator/)

  await test.step("name the page and upload its photo", async () => {
    await pressButton(page, /Name your page/)
    await fillField(page, "Title", "Night Lanterns")
    const fileChooser = page.waitForEvent("filechooser")
    await pressButton(page, "Choose photo or logo")
    await (await fileChooser).setFiles(IMAGE_PATH)
    await expect(page.getByRole("button", { name: "Remove photo or logo" })).toBeVisible()
    await pressButton(page, "Done")
  })

  await test.step("finish the template's blocks", async () => {
    await pressButton(page, /^My latest work/)
    await fillField(page, "Label", "Listen to Low Tide")
    await fillField(page, "Web address", "example.org/low-tide")
    await pressButton(page, "Done")
    await pressButton(page, /^Join my mailing list/)
    await pressButton(page, "Delete block")
    await pressButton(page, /^Video or music/)
    await fillField(page, "Web address", "youtu.be/abcdefghijk")
    await pressButton(page, "Done")
    await pressButton(page, /^Social icons/)
    await fillField(page, "Instagram", "@nightlanterns")
    await pressButton(page, "Done")
  })

  await test.step("preview the unsaved page", async () => {
    await pressButton(page, "Preview")
    const preview = page.getByTitle("Page preview").contentFrame()
    await expect(preview.getByRole("link", { name: "Listen to Low Tide" })).toBeVisible()
    await pressButton(page, "Done")
  })

  const pageUrl = await publishAndCopyUrl(page)

  await test.step("a fan taps the button and the icon", async () => {
    const destinations = {
      "Listen to Low Tide": "https://example.org/low-tide",
      Instagram: "https://www.instagram.com/nightlanterns",
    }
    for (const [name, url] of Object.entries(destinations)) {
      const fanPage = await context.newPage()
      await fanPage.goto(pageUrl)
      const destinationRequest = context.waitForEvent("request", (request) => request.url() === url)
      await fanPage.getByRole("link", { name }).click({ noWaitAfter: true })
      await destinationRequest
      await fanPage.close()
    }
  })

  await expect(page.getByRole("heading", { name: "2 views" })).toBeVisible()
  await expect(page.getByLabel("Listen to Low Tide: 1, 50%")).toBeVisible()
  await expect(page.getByLabel("Instagram: 1, 50%")).toBeVisible()
  await pressButton(page, "Edit")
  await expect(page.getByRole("button", { name: /Listen to Low Tide.*1 tap/ })).toBeVisible()
})

test("Preview opens a password-protected page without its gate", async ({
  page,
  account,
  context,
}) => {
  const body = { title: "Members only", password: "abcd" }
  const { slug } = await account.api.post("/api/pages", { body })
  await openPageDetail(page, account, slug)
  await pressButton(page, "Edit")
  const inAppBrowser = context.waitForEvent("page")
  await pressButton(page, "Preview")

  await expect((await inAppBrowser).getByRole("heading", { name: "Members only" })).toBeVisible()
})

test("an edit that a restart interrupted is restored", async ({ page, account }) => {
  await openApp(page, account)
  await openBlankPage(page, "Night Lanterns", "")
  await page.waitForFunction(() => localStorage["user:page-draft:new"]?.includes("Night Lanterns"))
  await page.reload()
  await openTab(page, "Pages")
  await pressButton(page, "Create")

  await expect(page.getByTestId("profile-card")).toContainText("Night Lanterns")
})
