import { z } from "zod"

import { slugSchema, webUrlSchema } from "@/lib/schemas/fields"
import type { Schemas } from "@/services/api/types"

import type { FakeLink } from "./records"
import {
  claimSlug,
  defineRoute,
  getOwnedRecord,
  listOwnedRecords,
  paginate,
  parseFields,
} from "./route"
import { FAKE_PUBLIC_URL, type FakeState } from "./state"

const checkedFieldsSchema = z.object({ destination_url: webUrlSchema, slug: slugSchema.nullish() })

function saveLink(
  state: FakeState,
  link: FakeLink,
  body: Schemas["LinkCreate" | "LinkUpdate"],
): Schemas["LinkResponse"] {
  const { password = link.password, ...fields } = body
  const merged = { ...link.data, ...fields }
  const checked = parseFields(checkedFieldsSchema, merged)
  const slug = claimSlug(state, checked.slug, merged.id)
  const data = {
    ...merged,
    slug,
    destination_url: checked.destination_url,
    short_url: `${FAKE_PUBLIC_URL}/${slug}`,
    has_password: password !== null,
    rules: merged.rules ?? [],
    rotation: merged.rotation ?? [],
    tags: merged.tags ?? [],
    updated_at: state.getTime().toISOString(),
  }
  state.links.set(data.id, { ownerId: link.ownerId, password, data })
  return data
}

function createBlankLink(state: FakeState, ownerId: string): FakeLink {
  const now = state.getTime().toISOString()
  return {
    ownerId,
    password: null,
    data: {
      id: crypto.randomUUID(),
      slug: "",
      short_url: "",
      title: null,
      destination_url: "",
      start_at: null,
      end_at: null,
      click_limit: null,
      fallback_url: null,
      forward_query: false,
      has_password: false,
      sensitive: false,
      enabled: true,
      rules: [],
      rotation: [],
      tags: [],
      status: "active",
      click_count: 0,
      imported_click_count: 0,
      is_destination_broken: false,
      created_at: now,
      updated_at: now,
    },
  }
}

export const linkRoutes = [
  defineRoute("get", "/api/slugs/availability", ({ state, getUserId, query }) => {
    getUserId()
    const { slug } = parseFields(z.object({ slug: slugSchema }), query)
    const targets = [...state.links.values(), ...state.pages.values()]
    return { is_available: targets.every(({ data }) => data.slug !== slug) }
  }),

  defineRoute("get", "/api/links", ({ state, getUserId, query }) => {
    const search = query.search?.toLowerCase() ?? ""
    const links = listOwnedRecords(state.links, getUserId())
      .map(({ data }) => data)
      .filter((link) =>
        `${link.slug} ${link.title ?? ""} ${link.destination_url}`.toLowerCase().includes(search),
      )
    return paginate(links, query)
  }),

  defineRoute(
    "post",
    "/api/links",
    ({ state, getUserId, body }) =>
      saveLink(state, createBlankLink(state, getUserId()), { slug: null, ...body }),
    201,
  ),

  defineRoute(
    "get",
    "/api/links/{link_id}",
    ({ state, getUserId, path }) => getOwnedRecord(state.links, getUserId(), path.link_id).data,
  ),

  defineRoute("patch", "/api/links/{link_id}", ({ state, getUserId, path, body }) =>
    saveLink(state, getOwnedRecord(state.links, getUserId(), path.link_id), body),
  ),

  defineRoute(
    "delete",
    "/api/links/{link_id}",
    ({ state, getUserId, path }) => {
      state.links.delete(getOwnedRecord(state.links, getUserId(), path.link_id).data.id)
    },
    204,
  ),
]
