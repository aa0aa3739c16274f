import { convertToDraft, qrContentSchema } from "@/lib/qr/content"
import { getScanUrl } from "@/lib/qr/scan-url"
import type { Schemas } from "@/services/api/types"

import { getMediaUrl } from "./media"
import type { FakeQrCode } from "./records"
import { defineRoute, getOwnedRecord, listOwnedRecords, paginate, parseFields } from "./route"
import type { FakeState } from "./state"

type QrCodeResponse = Schemas["QrCodeResponse"]

/** Fills in the fields that follow the link's current state. */
function resolveLink(state: FakeState, qrCode: QrCodeResponse): QrCodeResponse {
  if (qrCode.link_state === null) return qrCode
  const link = state.links.get(qrCode.link_id ?? "")?.data
  if (!link) return { ...qrCode, link_id: null, link: null, link_state: "deleted" }
  const { short_url, destination_url } = link
  const isConnected = "url" in qrCode.payload && qrCode.payload.url === getScanUrl(short_url)
  const link_state = isConnected ? "connected" : "renamed"
  return { ...qrCode, link: { short_url, destination_url }, link_state }
}

function saveQrCode(
  state: FakeState,
  { ownerId, data: stored }: FakeQrCode,
  body: Schemas["QrCodeUpdate"],
): QrCodeResponse {
  const previous = resolveLink(state, stored)
  const merged = { ...previous, ...body }
  const draft = { template: merged.template, payload: convertToDraft(merged.payload) }
  const data: QrCodeResponse = {
    ...merged,
    ...parseFields(qrContentSchema, draft),
    ecc: merged.logo_path ? "H" : merged.ecc,
    logo_url: merged.logo_path && getMediaUrl(merged.logo_path),
    updated_at: state.getTime().toISOString(),
  }
  const serializeContent = ({ payload, link_id }: QrCodeResponse) =>
    JSON.stringify([payload, link_id])
  if (serializeContent(data) !== serializeContent(previous)) {
    const link = data.link_id ? getOwnedRecord(state.links, ownerId, data.link_id).data : null
    data.link = null
    data.link_state = link && "connected"
    if (link) data.payload = { url: getScanUrl(link.short_url) }
  }
  state.qrCodes.set(data.id, { ownerId, data })
  return resolveLink(state, data)
}

function createBlankQrCode(state: FakeState, ownerId: string): FakeQrCode {
  const now = state.getTime().toISOString()
  return {
    ownerId,
    data: {
      id: crypto.randomUUID(),
      name: "",
      template: "url",
      payload: { url: "" },
      fg: "#000000",
      fg2: null,
      gradient_angle: null,
      bg: "#FFFFFF",
      logo_path: null,
      logo_url: null,
      ecc: "M",
      frame: "none",
      caption: "",
      link_id: null,
      link: null,
      link_state: null,
      created_at: now,
      updated_at: now,
    },
  }
}

export const qrCodeRoutes = [
  defineRoute("get", "/api/qr", ({ state, getUserId, query }) => {
    const search = query.search?.toLowerCase() ?? ""
    const qrCodes = listOwnedRecords(state.qrCodes, getUserId())
      .map(({ data }) => resolveLink(state, data))
      .filter((qrCode) => qrCode.name.toLowerCase().includes(search))
      .filter((qrCode) => !query.link_id || qrCode.link_id === query.link_id)
    return paginate(qrCodes, query)
  }),

  defineRoute(
    "post",
    "/api/qr",
    ({ state, getUserId, body }) => saveQrCode(state, createBlankQrCode(state, getUserId()), body),
    201,
  ),

  defineRoute("get", "/api/qr/{qr_code_id}", ({ state, getUserId, path }) =>
    resolveLink(state, getOwnedRecord(state.qrCodes, getUserId(), path.qr_code_id).data),
  ),

  defineRoute("patch", "/api/qr/{qr_code_id}", ({ state, getUserId, path, body }) =>
    saveQrCode(state, getOwnedRecord(state.qrCodes, getUserId(), path.qr_code_id), body),
  ),

  defineRoute(
    "delete",
    "/api/qr/{qr_code_id}",
    ({ state, getUserId, path }) => {
      state.qrCodes.delete(getOwnedRecord(state.qrCodes, getUserId(), path.qr_code_id).data.id)
    },
    204,
  ),
]
