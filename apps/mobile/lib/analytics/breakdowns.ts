// The tables of a report, with the labels that users read.
import type { Schemas } from "@/services/api/types"

import { getCountryName, getLanguageName } from "../countries-and-languages"
import { formatUrl } from "../format"
import { formatWeekday } from "./trend"

type Report = Schemas["AnalyticsResponse"]

export type BreakdownRow = { label: string; count: number }
export type Breakdown = { name: string; rows: BreakdownRow[] }

const QR_SCAN_REFERRER = "(qr)"

function labelRows(
  ranking: Schemas["RankingRow"][],
  formatValue = (value: string) => value,
  nullLabel = "Unknown",
): BreakdownRow[] {
  return ranking.map(({ value, visit_count, is_remainder }) => {
    const label = value === null ? nullLabel : formatValue(value)
    return { label: is_remainder ? "Other" : label, count: visit_count }
  })
}

function formatReferrer(host: string): string {
  return host === QR_SCAN_REFERRER ? "QR scans" : host
}

function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1)
}

export function listBreakdowns(report: Report): Breakdown[] {
  const days = report.daily_counts.map((day) => ({
    label: formatWeekday(day.date),
    count: day.visit_count,
  }))
  return [
    { name: "Referrers", rows: labelRows(report.referrers, formatReferrer, "Direct") },
    { name: "Countries", rows: labelRows(report.countries, getCountryName) },
    { name: "Devices", rows: labelRows(report.devices, capitalize) },
    { name: "Systems", rows: labelRows(report.operating_systems) },
    { name: "Browsers", rows: labelRows(report.browsers) },
    { name: "Languages", rows: labelRows(report.languages, getLanguageName) },
    report.target?.target_type === "page"
      ? { name: "Taps", rows: labelRows(report.blocks, undefined, "Deleted blocks") }
      : { name: "Destinations", rows: labelRows(report.destinations, formatUrl, "Page views") },
    { name: "Days", rows: days.reverse() },
  ]
}
