// The import ignores the file's contents, and answers as if it held `IMPORTED_ROWS`.
import type { Schemas } from "@/services/api/types"

import { linkRoutes } from "./links"
import { defineRoute, listOwnedRecords } from "./route"

const IMPORTED_ROWS: Schemas["LinkImportRow"][] = [
  {
    row_number: 2,
    slug: "tea",
    destination_url: "https://example.org/tea",
    status: "created",
    message: null,
  },
  {
    row_number: 3,
    slug: "coffee",
    destination_url: "https://example.org/coffee",
    status: "created",
    message: null,
  },
  {
    row_number: 4,
    slug: "admin",
    destination_url: "https://example.org/staff",
    status: "invalid",
    message: "Slug “admin”: That name is reserved.",
  },
]

const createLinkRoute = linkRoutes.find(
  ({ method, template }) => method === "post" && template === "/api/links",
)!

export const linkTransferRoutes = [
  defineRoute("post", "/api/links/import", async (request) => {
    const links = listOwnedRecords(request.state.links, request.getUserId())
    const rows = IMPORTED_ROWS.map((row) =>
      links.some(({ data }) => data.slug === row.slug)
        ? { ...row, status: "duplicate" as const, message: "You already have this link." }
        : row,
    )
    const createdRows = rows.filter((row) => row.status === "created")
    for (const { slug, destination_url } of request.query.dry_run ? [] : createdRows) {
      await createLinkRoute.handle({ ...request, path: {}, body: { slug, destination_url } })
    }
    return { created_count: createdRows.length, rows }
  }),

  defineRoute("get", "/api/links/export", ({ state, getUserId }) => {
    const links = listOwnedRecords(state.links, getUserId())
    const lines = links.map(({ data }) => `"${data.slug}","${data.destination_url}"`)
    return ['"Slug","Destination URL"', ...lines, ""].join("\r\n")
  }),
]
