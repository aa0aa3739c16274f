import { buildReport } from "./analytics"
import { serializeLink } from "./links"
import { defineRoute, listOwnedRecords } from "./route"

const TOP_LINK_COUNT = 5

export const homeRoutes = [
  defineRoute("get", "/api/home", ({ state, getUserId, query: { tz } }) => {
    const ownerId = getUserId()
    const links = listOwnedRecords(state.links, ownerId)
    const { total_count, previous_total_count, daily_counts } = buildReport(state, ownerId, { tz })
    return {
      link_count: links.length,
      page_count: listOwnedRecords(state.pages, ownerId).length,
      qr_code_count: listOwnedRecords(state.qrCodes, ownerId).length,
      week: { total_count, previous_total_count, daily_counts },
      top_links: links
        .map((record) => ({
          link: serializeLink(state, record),
          visit_count: buildReport(state, ownerId, { target: record.data.id, tz }).total_count,
        }))
        .filter((topLink) => topLink.visit_count > 0)
        .sort((first, second) => second.visit_count - first.visit_count)
        .slice(0, TOP_LINK_COUNT),
    }
  }),
]
