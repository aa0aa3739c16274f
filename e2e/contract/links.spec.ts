import { expect, test } from "@playwright/test"

import type { Schemas } from "@/services/api/types"

import { createUniqueSlug } from "../support/server"
import { describeContract } from "./backends"

const destination_url = "https://example.org/"
const entry = { url: "https://example.org/a", weight: 50 }
const PAST = "2020-01-01T00:00:00Z"
const FUTURE = "2999-01-01T00:00:00Z"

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

  const invalidFields: [string, Partial<Schemas["LinkCreate"]>][] = [
    ["destination_url", { destination_url: "ftp://example.org/" }],
    ["password", { password: "abc" }],
    ["click_limit", { click_limit: 0 }],
    ["end_at", { start_at: FUTURE, end_at: PAST }],
    ["rotation", { rotation: [entry] }],
    ["rotation.1.weight", { rotation: [entry, { ...entry, weight: 101 }] }],
  ]
  for (const [path, fields] of invalidFields) {
    test(`an invalid ${path} is a field error`, async () => {
      const api = await getBackend().signIn()
      const body = { destination_url, ...fields }
      const error = await api.post("/api/links", { body }).catch((caught) => caught)

      expect(Object.keys(error.fieldErrors)).toEqual([path])
    })
  }

  test("a patch keeps absent fields and clears null ones", async () => {
    const api = await getBackend().signIn()
    const body = { destination_url, title: "Sale", click_limit: 5, password: "abcd" }
    const { id } = await api.post("/api/links", { body })

    expect(
      await api.patch("/api/links/{link_id}", { path: { link_id: id }, body: { title: null } }),
    ).toMatchObject({ title: null, click_limit: 5, has_password: true })
  })

  test("the status filter finds the link of each status", async () => {
    const api = await getBackend().signIn()
    const fieldsByStatus = [
      ["active", {}],
      ["scheduled", { start_at: FUTURE }],
      ["expired", { end_at: PAST }],
      ["disabled", { enabled: false }],
    ] as const
    for (const [status, fields] of fieldsByStatus) {
      const link = await api.post("/api/links", { body: { destination_url, ...fields } })

      expect((await api.get("/api/links", { query: { status } })).items).toEqual([link])
    }
  })

  test("a deleted link's slug is available", async () => {
    const api = await getBackend().signIn()
    const { id, slug } = await api.post("/api/links", { body: { destination_url } })
    await api.delete("/api/links/{link_id}", { path: { link_id: id } })

    expect(await api.get("/api/slugs/availability", { query: { slug } })).toEqual({
      is_available: true,
    })
  })

  test("a duplicate has the settings of its source", async () => {
    const api = await getBackend().signIn()
    const settings = { destination_url, rotation: [entry, entry], tags: ["sale"] }
    const { id } = await api.post("/api/links", { body: { ...settings, password: "abcd" } })

    expect(
      await api.post("/api/links/{link_id}/duplicate", { path: { link_id: id }, body: {} }),
    ).toMatchObject({ ...settings, has_password: true })
  })

  test("a simulation lists the gates and the matching rule", async () => {
    const api = await getBackend().signIn()
    const rules = [{ kind: "os" as const, value: "ios", url: entry.url }]
    const body = { destination_url, rules, password: "abcd", sensitive: true }
    const path = { link_id: (await api.post("/api/links", { body })).id }

    expect(
      await api.post("/api/links/{link_id}/simulation", { path, body: { os: "ios" } }),
    ).toEqual({
      notices: ["password", "warning"],
      redirect: { destination_url: entry.url, reason: "rule", index: 0 },
    })
  })
})
