import { ApiError } from "@/services/api/api-error"
import type { Schemas } from "@/services/api/types"

import { defineRoute, getOwnedRecord, listOwnedRecords } from "./route"
import type { FakeState, FakeVisit } from "./state"

const RANGES = [7, 30, 90]
const RANKING_SIZE = 25
const DAY_MILLISECONDS = 24 * 60 * 60 * 1000

type ReportQuery = { target?: string | null; range?: number; tz?: string }

/** Returns a function that gives the ISO date of an instant in `timeZone`. */
function createDateFormatter(timeZone: string): (instant: Date) => string {
  try {
    return new Intl.DateTimeFormat("en-CA", { timeZone }).format
  } catch {
    throw new ApiError(422, "validation_failed", "Invalid fields: tz", { tz: ["Unknown zone"] })
  }
}

function rankVisits(
  visits: FakeVisit[],
  getValue: (visit: FakeVisit) => string | null,
): Schemas["RankingRow"][] {
  const counts = new Map<string | null, number>()
  for (const value of visits.map(getValue)) counts.set(value, (counts.get(value) ?? 0) + 1)
  const rows = [...counts]
    .map(([value, visit_count]) => ({ value, visit_count, is_remainder: false }))
    .sort((a, b) => b.visit_count - a.visit_count || (a.value ?? "").localeCompare(b.value ?? ""))
  const remainder = rows.splice(RANKING_SIZE).reduce((sum, row) => sum + row.visit_count, 0)
  return remainder ? [...rows, { value: null, visit_count: remainder, is_remainder: true }] : rows
}

function getTarget(state: FakeState, ownerId: string, id: string): Schemas["AnalyticsTarget"] {
  return state.pages.has(id)
    ? { slug: getOwnedRecord(state.pages, ownerId, id).data.slug, target_type: "page" }
    : { slug: getOwnedRecord(state.links, ownerId, id).data.slug, target_type: "link" }
}

export function buildReport(
  state: FakeState,
  ownerId: string,
  { target, range = 7, tz = "UTC" }: ReportQuery,
): Schemas["AnalyticsResponse"] {
  if (!RANGES.includes(range)) {
    throw new ApiError(422, "validation_failed", "Invalid fields: range", {
      range: ["Unknown range"],
    })
  }
  const formatDate = createDateFormatter(tz)
  const today = Date.parse(formatDate(state.getTime()))
  const dates = Array.from({ length: 2 * range }, (_, age) =>
    new Date(today - age * DAY_MILLISECONDS).toISOString().slice(0, 10),
  ).reverse()

  const ownedTargets = [
    ...listOwnedRecords(state.links, ownerId),
    ...listOwnedRecords(state.pages, ownerId),
  ]
  const targetIds = new Set(target ? [target] : ownedTargets.map(({ data }) => data.id))
  const days = dates.map((date) => ({ date, visits: [] as FakeVisit[] }))
  for (const visit of state.visits) {
    if (targetIds.has(visit.targetId)) days[dates.indexOf(formatDate(visit.at))]?.visits.push(visit)
  }
  const previousVisits = days.splice(0, range).flatMap((day) => day.visits)
  const visits = days.flatMap((day) => day.visits)

  return {
    target: target ? getTarget(state, ownerId, target) : null,
    total_count: visits.length,
    previous_total_count: previousVisits.length,
    daily_counts: days.map((day) => ({ date: day.date, visit_count: day.visits.length })),
    referrers: rankVisits(visits, (visit) => (visit.isQrScan ? "(qr)" : visit.referrerHost)),
    countries: rankVisits(visits, (visit) => visit.country),
    operating_systems: rankVisits(visits, (visit) => visit.os),
    browsers: rankVisits(visits, (visit) => visit.browser),
    languages: rankVisits(visits, (visit) => visit.language),
    devices: rankVisits(visits, (visit) => visit.device),
    destinations: rankVisits(visits, (visit) => visit.destinationUrl),
    blocks: [],
  }
}

export const analyticsRoutes = [
  defineRoute("get", "/api/analytics", ({ state, getUserId, query }) =>
    buildReport(state, getUserId(), query),
  ),

  defineRoute("get", "/api/analytics/export", ({ state, getUserId, query }) => {
    const days = buildReport(state, getUserId(), query).daily_counts
    const rows = days.map((day) => `Day,${day.date},${day.visit_count}`)
    return ["Breakdown,Value,Count", ...rows, ""].join("\r\n")
  }),
]
