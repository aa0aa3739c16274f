import { expect, test } from "@playwright/test"

import type { ApiClient } from "@/services/api/client"

import { createUniqueSlug } from "../support/server"
import { describeContract } from "./backends"

const body = { name: "Menu", template: "url", payload: { url: "https://example.org/" } } as const

async function createTrackableCode(api: ApiClient) {
  const link = await api.post("/api/links", { body: { destination_url: "https://example.org/" } })
  const qrCode = await api.post("/api/qr", { body: { ...body, link_id: link.id } })
  const getQrCode = () => api.get("/api/qr/{qr_code_id}", { path: { qr_code_id: qrCode.id } })
  return { path: { link_id: link.id }, scanUrl: `${link.short_url}?qr=1`, getQrCode }
}

describeContract((getBackend) => {
  test("a created QR code is listed", async () => {
    const api = await getBackend().signIn()
    const qrCode = await api.post("/api/qr", { body })

    expect(await api.get("/api/qr", {})).toEqual({ items: [qrCode], next_cursor: null })
  })

  test("a patch of a QR code keeps absent fields and clears null ones", async () => {
    const api = await getBackend().signIn()
    const { id } = await api.post("/api/qr", { body: { ...body, fg2: "#BE185D" } })

    expect(
      await api.patch("/api/qr/{qr_code_id}", { path: { qr_code_id: id }, body: { fg2: null } }),
    ).toMatchObject({ ...body, fg2: null })
  })

  test("a deleted QR code is not found", async () => {
    const api = await getBackend().signIn()
    const path = { qr_code_id: (await api.post("/api/qr", { body })).id }
    await api.delete("/api/qr/{qr_code_id}", { path })

    await expect(api.get("/api/qr/{qr_code_id}", { path })).rejects.toMatchObject({ status: 404 })
  })

  test("an invalid payload is a field error", async () => {
    const api = await getBackend().signIn()

    await expect(
      api.post("/api/qr", { body: { ...body, template: "wifi", payload: { ssid: "Cafe" } } }),
    ).rejects.toMatchObject({ fieldErrors: { "payload.password": ["Enter the password"] } })
  })

  test("renaming a link marks its code and keeps the encoded URL", async () => {
    const api = await getBackend().signIn()
    const { path, scanUrl, getQrCode } = await createTrackableCode(api)
    await api.patch("/api/links/{link_id}", { path, body: { slug: createUniqueSlug("menu") } })

    expect(await getQrCode()).toMatchObject({ link_state: "renamed", payload: { url: scanUrl } })
  })

  test("deleting a link keeps its code, marked", async () => {
    const api = await getBackend().signIn()
    const { path, getQrCode } = await createTrackableCode(api)
    await api.delete("/api/links/{link_id}", { path })

    expect(await getQrCode()).toMatchObject({ link_id: null, link_state: "deleted" })
  })
})
