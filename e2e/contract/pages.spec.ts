import { expect, test } from "@playwright/test"

import type { Schemas } from "@/services/api/types"

import { createUniqueSlug } from "../support/server"
import { describeContract } from "./backends"

const title = "Night Lanterns"
const blocks = [
  { type: "heading", data: { text: "Shows" } },
  { type: "link_button", data: { label: "Tickets", url: "https://example.org/tickets" } },
] satisfies Schemas["PageCreate"]["blocks"]

describeContract((getBackend) => {
  async function createPage(body: Partial<Schemas["PageCreate"]> = {}) {
    const api = await getBackend().signIn()
    const page = await api.post("/api/pages", { body: { title, ...body } })
    return { api, page, path: { page_id: page.id } }
  }

  test("a created page has its blocks in order", async () => {
    const { page } = await createPage({ blocks })

    expect(page).toMatchObject({ title, blocks, status: "active", view_count: 0 })
  })

  test("a page is listed without its blocks", async () => {
    const { api, page } = await createPage({ blocks })
    const { items } = await api.get("/api/pages", {})

    expect(items).toMatchObject([{ id: page.id, title }])
    expect(items[0]).not.toHaveProperty("blocks")
  })

  test("search matches the title in any case", async () => {
    const { api, page } = await createPage()
    await api.post("/api/pages", { body: { title: "Harbour Café" } })
    const { items } = await api.get("/api/pages", { query: { search: "LANTERN" } })

    expect(items).toMatchObject([{ id: page.id }])
  })

  test("reordered blocks keep their ids", async () => {
    const { api, page, path } = await createPage({ blocks })
    const reversed = [...page.blocks].reverse()
    const updated = await api.patch("/api/pages/{page_id}", { path, body: { blocks: reversed } })

    expect(updated.blocks).toEqual(reversed)
  })

  test("PATCH keeps absent fields", async () => {
    const { api, page, path } = await createPage({ blocks, seo_title: "Folk", password: "abcd" })
    const updated = await api.patch("/api/pages/{page_id}", { path, body: { enabled: false } })

    expect(updated).toEqual({
      ...page,
      enabled: false,
      status: "disabled",
      updated_at: expect.any(String),
    })
  })

  test("PATCH clears null fields", async () => {
    const { api, path } = await createPage({ seo_title: "Folk", password: "abcd" })
    const body = { seo_title: null, password: null }

    expect(await api.patch("/api/pages/{page_id}", { path, body })).toMatchObject({
      seo_title: null,
      has_password: false,
    })
  })

  test("an email profile is stored as a mailto: URL", async () => {
    const profiles = [{ network: "email" as const, url: "band+gigs@example.org" }]
    const { page } = await createPage({ blocks: [{ type: "social_icons", data: { profiles } }] })

    expect(page.blocks[0]?.data).toEqual({
      profiles: [{ network: "email", url: "mailto:band+gigs@example.org" }],
    })
  })

  test("an invalid block is a field error with the block's index", async () => {
    const invalidBlock = { type: "video_embed" as const, data: { url: "https://example.org/" } }

    await expect(createPage({ blocks: [...blocks, invalidBlock] })).rejects.toMatchObject({
      status: 422,
      fieldErrors: { "blocks.2.data.url": [expect.stringContaining("YouTube")] },
    })
  })

  test("a link's slug is taken for a page", async () => {
    const api = await getBackend().signIn()
    const slug = createUniqueSlug("shared")
    await api.post("/api/links", { body: { destination_url: "https://example.org/", slug } })

    await expect(api.post("/api/pages", { body: { title, slug } })).rejects.toMatchObject({
      status: 409,
      code: "slug_taken",
    })
  })

  test("deleting a page frees its slug", async () => {
    const { api, page, path } = await createPage()
    await api.delete("/api/pages/{page_id}", { path })
    const successor = await api.post("/api/pages", { body: { title, slug: page.slug } })

    expect(successor.slug).toBe(page.slug)
  })

  test("another owner's page is not found", async () => {
    const { path } = await createPage()
    const otherApi = await getBackend().signIn()

    await expect(otherApi.get("/api/pages/{page_id}", { path })).rejects.toMatchObject({
      status: 404,
    })
  })
})
