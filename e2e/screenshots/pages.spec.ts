import type { Page } from "@playwright/test"

import { getPresetTheme } from "@/lib/pages/theme"
import type { Schemas } from "@/services/api/types"

import { expect, openApp, openTab, pressButton, test } from "../support/fixtures"
import { dragBlock, fillField, openPageDetail } from "../support/page-editor"
import { captureScreen } from "../support/screenshots"
import { type Account, createUniqueSlug } from "../support/server"

const BLOCKS: Schemas["PageCreate"]["blocks"] = [
  { type: "text", data: { text: "Folk duo. New album out now." } },
  { type: "link_button", data: { label: "Listen to Low Tide", url: "https://example.org/album" } },
  {
    type: "link_button",
    data: { label: "Tour dates", url: "https://example.org/tour" },
    start_at: "2099-03-01T09:00:00Z",
  },
  { type: "video_embed", data: { title: "Live at the Harbour", url: "https://vimeo.com/1" } },
  {
    type: "social_icons",
    data: {
      profiles: [
        { network: "instagram", url: "https://www.instagram.com/nightlanterns" },
        { network: "email", url: "band@example.org" },
      ],
    },
  },
  { type: "contact", data: { name: "Bookings", email: "gigs@example.org" }, hidden: true },
]

function createBandPage({ api }: Account): Promise<Schemas["PageResponse"]> {
  const slug = createUniqueSlug("nl")
  const theme = getPresetTheme("linen")
  return api.post("/api/pages", { body: { title: "Night Lanterns", slug, theme, blocks: BLOCKS } })
}

async function openBandEditor(page: Page, account: Account): Promise<void> {
  await openPageDetail(page, account, (await createBandPage(account)).slug)
  await pressButton(page, "Edit")
  await expect(page.getByTestId("block-row").first()).toBeVisible()
}

async function captureSheet(page: Page, button: string | RegExp, name: string): Promise<void> {
  await pressButton(page, button)
  await captureScreen(page, name)
  await pressButton(page, /^(Done|Cancel)$/)
}

test("page list and detail", async ({ page, account, context, visitorPage }) => {
  const longSlug = createUniqueSlug("harbour-cafe-and-roastery-menus")
  const theme = getPresetTheme("forest")
  await account.api.post("/api/pages", {
    body: { title: "Harbour Café and Roastery, by the old pier", slug: longSlug, theme },
  })
  await account.api.post("/api/pages", {
    body: { title: "Ada Okoye", theme: getPresetTheme("sorbet"), enabled: false },
  })
  const { slug, short_url } = await createBandPage(account)
  await visitorPage.goto(short_url)
  await visitorPage.getByRole("link", { name: "Listen to Low Tide" }).click({ noWaitAfter: true })
  await page.bringToFront()
  await openApp(page, account)
  await openTab(page, "Pages")
  await captureScreen(page, "page-list")

  await pressButton(page, new RegExp(slug))
  await captureScreen(page, "page-detail")
  await captureSheet(page, "Delete page", "page-delete")

  await pressButton(page, "Back")
  await context.setOffline(true)
  await captureScreen(page, "page-list-offline")
  await context.setOffline(false)
  await page.getByLabel("Search pages").fill("zebra")
  await expect(page.getByText("No matching pages")).toBeVisible()
  await captureScreen(page, "page-list-no-match")
})

test("page list while loading and after an error", async ({ page, account }) => {
  const request = new Promise<() => Promise<void>>((resolve) => {
    void page.route("**/api/pages?*", (route) =>
      resolve(() => route.fulfill({ status: 503, json: {} })),
    )
  })
  await openApp(page, account)
  await openTab(page, "Pages")
  const failRequest = await request
  await captureScreen(page, "page-list-loading")
  await failRequest()
  await captureScreen(page, "page-list-error")
})

test("new page", async ({ page, account, context }) => {
  await openApp(page, account)
  await openTab(page, "Pages")
  await expect(page.getByText("No pages yet")).toBeVisible()
  await captureScreen(page, "page-list-empty")

  await pressButton(page, "Create")
  await captureScreen(page, "page-templates")
  await pressButton(page, /^Creator/)
  await captureScreen(page, "page-editor-template")
  await pressButton(page, "Publish")
  await captureScreen(page, "page-profile-invalid")

  await fillField(page, "Title", "Night Lanterns")
  await page.evaluate(() => sessionStorage.setItem("permission:photos", "denied"))
  await pressButton(page, "Choose photo or logo")
  await captureScreen(page, "page-profile-permission-denied")

  await page.reload()
  await openTab(page, "Pages")
  await pressButton(page, "Create")
  await context.setOffline(true)
  await captureScreen(page, "page-editor-restored-offline")
})

test("page blocks", async ({ page, account }) => {
  await openBandEditor(page, account)
  await captureScreen(page, "page-editor")
  await captureSheet(page, "Add a block", "page-block-types")
  await captureSheet(page, /^Text/, "page-block-text")
  await captureSheet(page, /^Tour dates/, "page-block-button-scheduled")
  await captureSheet(page, /^Live at the Harbour/, "page-block-video")
  await captureSheet(page, /^Social icons/, "page-block-social")
  await captureSheet(page, /^Bookings/, "page-block-contact")
  await pressButton(page, "Add a block")
  await captureSheet(page, /^Image/, "page-block-image")

  await dragBlock(page, 2, 1)
  await page.mouse.up()
  await pressButton(page, /^Bookings/)
  await pressButton(page, "Delete block")
  await captureScreen(page, "page-editor-undo")
  await captureSheet(page, "Preview", "page-preview")
})

test("page design and settings", async ({ page, account }) => {
  await openBandEditor(page, account)
  await openTab(page, "Design")
  await captureScreen(page, "page-design")

  await page.getByRole("radio", { name: "Midnight" }).click()
  await openTab(page, "Shadow")
  await captureScreen(page, "page-design-fonts")

  await pressButton(page, /^Text/)
  await page.getByRole("radio", { name: "Navy" }).click()
  await captureScreen(page, "page-design-low-contrast")
  await pressButton(page, "Done")

  await openTab(page, "Settings")
  await captureScreen(page, "page-settings")
})
