import { expect, test } from "@playwright/test"

import { createUniqueSlug } from "../support/server"
import { describeContract } from "./backends"

const destination_url = "https://example.org/"

describeContract((getBackend) => {
  test("a created link is listed", async () => {
    const api = await getBackend().signIn()
    const link = await api.post("/api/links", { body: { destination_url } })

    expect(await api.get("/api/links", {})).toEqual({ items: [link], next_cursor: null })
  })

  test("a slug in another case is taken", async () => {
    const api = await getBackend().signIn()
    const slug = createUniqueSlug("spring")
    await api.post("/api/links", { body: { destination_url, slug } })

    await expect(
      api.post("/api/links", { body: { destination_url, slug: slug.toUpperCase() } }),
    ).rejects.toMatchObject({ status: 409, code: "slug_taken" })
  })

  test("a reserved slug is a field error", async () => {
    const api = await getBackend().signIn()

    await expect(
      api.post("/api/links", { body: { destination_url, slug: "admin" } }),
    ).rejects.toMatchObject({ status: 422, fieldErrors: { slug: ["That name is reserved"] } })
  })

  test("another owner's link is not found", async () => {
    const { signIn } = getBackend()
    const link = await (await signIn()).post("/api/links", { body: { destination_url } })

    await expect(
      (await signIn()).get("/api/links/{link_id}", { path: { link_id: link.id } }),
    ).rejects.toMatchObject({ status: 404 })
  })
})
