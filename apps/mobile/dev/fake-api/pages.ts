import { convertToFormValues, pageFormSchema } from "@/lib/pages/page-form"
import type { Schemas } from "@/services/api/types"

import { getMediaUrl } from "./media"
import type { FakePage } from "./records"
import {
  claimSlug,
  defineRoute,
  getOwnedRecord,
  listOwnedRecords,
  paginate,
  parseFields,
} from "./route"
import { FAKE_PUBLIC_URL, type FakeState } from "./state"

const DETAIL_FIELDS = ["blocks", "seo_title", "seo_description", "seo_image_path"]

type PageBody = Schemas["PageCreate" | "PageUpdate"]

function savePage(
  state: FakeState,
  ownerId: string,
  stored: FakePage | null,
  body: PageBody,
): Schemas["PageResponse"] {
  const merged = { ...stored?.data, ...body }
  const blocks = merged.blocks?.map((block) => ({ id: crypto.randomUUID(), ...block }))
  const { password = stored?.password ?? null, ...fields } = parseFields(pageFormSchema, {
    ...convertToFormValues({ ...merged, blocks }),
    password: body.password === undefined ? "" : body.password,
  })
  const id = stored?.data.id ?? crypto.randomUUID()
  const slug = claimSlug(state, fields.slug, id)
  const enabled = merged.enabled ?? true
  const now = state.getTime().toISOString()
  const data: Schemas["PageResponse"] = {
    ...fields,
    id,
    slug,
    short_url: `${FAKE_PUBLIC_URL}/${slug}`,
    avatar_url: fields.avatar_path && getMediaUrl(fields.avatar_path),
    has_password: password !== null,
    enabled,
    status: enabled ? "active" : "disabled",
    view_count: stored?.data.view_count ?? 0,
    created_at: stored?.data.created_at ?? now,
    updated_at: now,
  }
  state.pages.set(id, { ownerId, password, data })
  return data
}

function summarizePage({ data }: FakePage): Schemas["PageSummary"] {
  const entries = Object.entries(data).filter(([name]) => !DETAIL_FIELDS.includes(name))
  return Object.fromEntries(entries) as Schemas["PageSummary"]
}

function createPreview(subject: string): Schemas["PagePreviewResponse"] {
  return { url: `${FAKE_PUBLIC_URL}/app/previews/${encodeURIComponent(subject)}` }
}

export const pageRoutes = [
  defineRoute("get", "/api/pages", ({ state, getUserId, query }) => {
    const terms = (query.search ?? "").toLowerCase().split(" ")
    const pages = listOwnedRecords(state.pages, getUserId())
      .map(summarizePage)
      .filter((page) => !query.status || page.status === query.status)
      .filter((page) =>
        terms.every((term) => `${page.slug} ${page.title}`.toLowerCase().includes(term)),
      )
    return paginate(pages, query)
  }),

  defineRoute(
    "post",
    "/api/pages",
    ({ state, getUserId, body }) => savePage(state, getUserId(), null, body),
    201,
  ),

  // The URL names the content by its title.
  defineRoute("post", "/api/pages/preview", ({ body }) => createPreview(body.title)),

  defineRoute(
    "get",
    "/api/pages/{page_id}",
    ({ state, getUserId, path }) => getOwnedRecord(state.pages, getUserId(), path.page_id).data,
  ),

  defineRoute("patch", "/api/pages/{page_id}", ({ state, getUserId, path, body }) =>
    savePage(state, getUserId(), getOwnedRecord(state.pages, getUserId(), path.page_id), body),
  ),

  defineRoute(
    "delete",
    "/api/pages/{page_id}",
    ({ state, getUserId, path }) => {
      const { id } = getOwnedRecord(state.pages, getUserId(), path.page_id).data
      state.pages.delete(id)
      state.visits = state.visits.filter((visit) => visit.targetId !== id)
    },
    204,
  ),

  defineRoute("post", "/api/pages/{page_id}/preview", ({ state, getUserId, path }) =>
    createPreview(getOwnedRecord(state.pages, getUserId(), path.page_id).data.id),
  ),

  // A fixture: each link button has as many taps as its page has views.
  defineRoute("get", "/api/pages/{page_id}/taps", ({ state, getUserId, path }) => {
    const { blocks, view_count } = getOwnedRecord(state.pages, getUserId(), path.page_id).data
    const items = blocks
      .filter((block) => block.type === "link_button")
      .map(({ id, data }) => ({ block_id: id!, destination_url: data.url, tap_count: view_count }))
    return { items }
  }),
]
