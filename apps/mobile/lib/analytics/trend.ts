// The figures and texts that describe a series of daily counts.
import { parseISO } from "date-fns/parseISO"

import type { Schemas } from "@/services/api/types"

import { formatDay, formatQuantity } from "../format"

export type VisitNoun = "click" | "view" | "visit"

const percentFormat = new Intl.NumberFormat(undefined, { style: "percent" })

/** A share that would round to 0% or 100% without being so is shown as "<1%" or ">99%". */
export function formatShare(count: number, totalCount: number): string {
  const share = count / totalCount
  if (share > 0 && share < 0.005) return `<${percentFormat.format(0.01)}`
  if (share >= 0.995 && share < 1) return `>${percentFormat.format(0.99)}`
  return percentFormat.format(share)
}

/** Returns null when the previous period had no visits to compare with. */
export function describeChange(
  count: number,
  previousCount: number,
): { label: string; direction: "up" | "down" | "flat" } | null {
  if (previousCount === 0) return null
  const percent = Math.round((100 * Math.abs(count - previousCount)) / previousCount)
  const size = percentFormat.format(percent / 100)
  if (percent === 0) return { label: size, direction: "flat" }
  return count > previousCount
    ? { label: `+${size}`, direction: "up" }
    : { label: `−${size}`, direction: "down" }
}

/** Returns a round number, at least `maxCount`, whose half is a whole number too. */
export function getAxisMaximum(maxCount: number): number {
  if (maxCount <= 10) return Math.max(2, 2 * Math.ceil(maxCount / 2))
  const magnitude = 10 ** Math.floor(Math.log10(maxCount))
  const steps = [10, 12, 16, 20, 30, 40, 50, 60, 80, 100].map((step) => (step * magnitude) / 10)
  return steps.find((step) => step >= maxCount)!
}

export function formatWeekday(isoDate: string): string {
  return parseISO(isoDate).toLocaleDateString(undefined, {
    weekday: "short",
    day: "numeric",
    month: "short",
  })
}

/** The text alternative of a chart. */
export function describeDailyCounts(days: Schemas["DailyCount"][], noun: VisitNoun): string {
  const peak = days.reduce((best, day) => (day.visit_count >= best.visit_count ? day : best))
  if (peak.visit_count === 0) return `No ${noun}s in the last ${days.length} days.`
  return [
    `Daily ${noun}s in the last ${days.length} days.`,
    `Busiest day: ${formatDay(parseISO(peak.date))}, ${formatQuantity(peak.visit_count, noun)}.`,
    `Today: ${formatQuantity(days.at(-1)!.visit_count, noun)}.`,
  ].join(" ")
}
