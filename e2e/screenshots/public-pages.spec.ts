import path from "node:path"

import type { Page } from "@playwright/test"

import { THEME_PRESETS } from "@/lib/pages/theme-presets"

import { test } from "../support/fixtures"
import { createSamplePage } from "../support/sample-page"
import { getDemoAccount } from "../support/server"

const OUTPUT_DIRECTORY = path.resolve(__dirname, "../../screenshots")
const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
  { width: 1280, height: 800 },
]

/** A public page ignores the colour scheme, and is captured whole at phone and desktop widths. */
async function capturePublicPage(page: Page, url: string, name: string): Promise<void> {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport)
    await page.goto(url, { waitUntil: "networkidle" })
    const fileName = `public-page-${name}-${viewport.width}.png`
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName), fullPage: true })
  }
}

test("every preset", async ({ page, account }) => {
  for (const { id, theme } of THEME_PRESETS) {
    await capturePublicPage(page, (await createSamplePage(account, { theme })).short_url, id)
  }
})

test("the demo pages", async ({ page }) => {
  const { api } = await getDemoAccount()
  for (const { id, slug } of (await api.get("/api/pages", {})).items) {
    // A preview counts no view, which leaves the shared demo account unchanged.
    const { url } = await api.post("/api/pages/{page_id}/preview", { path: { page_id: id } })
    await capturePublicPage(page, url, slug)
  }
})

test("long and right-to-left text, and a video file", async ({ page, account }) => {
  const { short_url } = await createSamplePage(account, {
    title: "Żaneta Łukasiewicz and the Gdańsk Chamber Orchestra",
    theme: THEME_PRESETS[0].theme,
    blocks: [
      { type: "heading", data: { text: "حفلات الموسم" } },
      {
        type: "link_button",
        data: {
          label: "Tickets for the midsummer concert in the old shipyard, with guests 🎻",
          url: "https://example.org/tickets",
        },
      },
      { type: "video_embed", data: { url: "https://example.org/live.mp4", title: "Rehearsal" } },
      { type: "video_embed", data: { url: "https://soundcloud.com/orchestra/encore" } },
      { type: "contact", data: { name: "Box office", address: "Długi Targ 1, 80-828 Gdańsk" } },
    ],
  })
  await capturePublicPage(page, short_url, "long-text")
})
