import { z } from "zod"

import { slugSchema } from "@/lib/schemas/fields"
import { getLinkFormValues, linkFormSchema } from "@/lib/schemas/link-form"
import type { Schemas } from "@/services/api/types"

import { decideVisit, getLinkStatus } from "./link-decision"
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

type Link = Schemas["LinkResponse"]

// Each orders a list that starts newest first.
const SORTS = {
  newest: (links: Link[]) => links,
  oldest: (links: Link[]) => links.reverse(),
  clicks: (links: Link[]) => links.sort((first, second) => second.click_count - first.click_count),
  slug: (links: Link[]) => links.sort((first, second) => first.slug.localeCompare(second.slug)),
}

/** Returns the link with its status at the fake's current time. */
export function serializeLink(state: FakeState, { data }: FakeLink): Link {
  return { ...data, status: getLinkStatus(data, state.getTime()) }
}

function saveLink(
  state: FakeState,
  link: FakeLink,
  body: Schemas["LinkCreate" | "LinkUpdate" | "LinkDuplication"],
): Link {
  const merged = { ...link.data, ...body } as Link
  const { password = link.password, ...fields } = parseFields(linkFormSchema, {
    ...getLinkFormValues(merged),
    ...(body.password !== undefined && { password: body.password }),
  })
  const slug = claimSlug(state, fields.slug, link.data.id)
  const data = {
    ...link.data,
    ...fields,
    slug,
    short_url: `${FAKE_PUBLIC_URL}/${slug}`,
    enabled: merged.enabled,
    has_password: password !== null,
    updated_at: state.getTime().toISOString(),
  }
  const savedLink = { ownerId: link.ownerId, password, data }
  state.links.set(data.id, savedLink)
  return serializeLink(state, savedLink)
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

function hasEveryTerm({ slug, title, destination_url }: Link, search: string): boolean {
  const text = ` ${slug} ${title ?? ""} ${destination_url}`.toLowerCase()
  const hasTerm = (term: string) =>
    /^[a-z0-9]{1,2}$/.test(term) ? new RegExp(`[ /._=-]${term}`).test(text) : text.includes(term)
  return search.toLowerCase().split(/\s+/).every(hasTerm)
}

export const linkRoutes = [
  defineRoute("get", "/api/slugs/availability", ({ state, getUserId, query }) => {
    getUserId()
    const { slug } = parseFields(z.object({ slug: slugSchema }), query)
    const targets = [...state.links.values(), ...state.pages.values()]
    return { is_available: targets.every(({ data }) => data.slug !== slug) }
  }),

  defineRoute("get", "/api/tags", ({ state, getUserId }) => {
    const tags = listOwnedRecords(state.links, getUserId()).flatMap(({ data }) => data.tags)
    const items = [...new Set(tags)]
      .sort()
      .map((name) => ({ name, link_count: tags.filter((tag) => tag === name).length }))
    return { items: items.sort((first, second) => second.link_count - first.link_count) }
  }),

  defineRoute("post", "/api/links/title-suggestion", ({ body }) => ({
    title: new URL(body.url).hostname === "example.org" ? "Example Bakery" : null,
  })),

  defineRoute("get", "/api/links", ({ state, getUserId, query }) => {
    const { search = "", status, tag, sort = "newest" } = query
    const links = listOwnedRecords(state.links, getUserId())
      .map((link) => serializeLink(state, link))
      .filter((link) => hasEveryTerm(link, search))
      .filter((link) => (!status || link.status === status) && (!tag || link.tags.includes(tag)))
    return paginate(SORTS[sort](links), query)
  }),

  defineRoute(
    "post",
    "/api/links",
    ({ state, getUserId, body }) => saveLink(state, createBlankLink(state, getUserId()), body),
    201,
  ),

  defineRoute("get", "/api/links/{link_id}", ({ state, getUserId, path }) =>
    serializeLink(state, getOwnedRecord(state.links, getUserId(), path.link_id)),
  ),

  defineRoute("patch", "/api/links/{link_id}", ({ state, getUserId, path, body }) =>
    saveLink(state, getOwnedRecord(state.links, getUserId(), path.link_id), body),
  ),

  defineRoute(
    "delete",
    "/api/links/{link_id}",
    ({ state, getUserId, path }) => {
      const { id } = getOwnedRecord(state.links, getUserId(), path.link_id).data
      state.links.delete(id)
      state.visits = state.visits.filter((visit) => visit.targetId !== id)
    },
    204,
  ),

  defineRoute(
    "post",
    "/api/links/{link_id}/duplicate",
    ({ state, getUserId, path, body }) => {
      const source = getOwnedRecord(state.links, getUserId(), path.link_id)
      const blankLink = createBlankLink(state, source.ownerId)
      const fields = { ...source.data, slug: null, ...body }
      return saveLink(state, { ...blankLink, password: source.password }, fields)
    },
    201,
  ),

  defineRoute("post", "/api/links/{link_id}/simulation", ({ state, getUserId, path, body }) => {
    const { data } = getOwnedRecord(state.links, getUserId(), path.link_id)
    const now = body.at ? new Date(body.at) : state.getTime()
    return decideVisit(data, { device: "desktop", ...body }, now)
  }),
]
