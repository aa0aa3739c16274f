// The result of "Try it", in the user's words.
import { formatDateTime, formatQuantity } from "@/lib/format"
import type { Schemas } from "@/services/api/types"

import { getPercentages, getVariantLetter } from "./rotation"
import { describeCondition } from "./rules"

type Link = Schemas["LinkResponse"]
type Notice = Schemas["SimulationResult"]["notices"][number]

export type SimulationStep = {
  kind: Notice | "redirect"
  /** A page's name, or the URL of a redirect. */
  target: string
  reason: string
}

/** Lists what the visitor goes through, in order. */
export function describeSimulation(
  link: Link,
  { notices, redirect }: Schemas["SimulationResult"],
): SimulationStep[] {
  const steps: SimulationStep[] = notices.map((kind) => ({ kind, ...describeNotice(link, kind) }))
  if (!redirect) return steps
  const reason = describeRedirectReason(link, redirect)
  return [...steps, { kind: "redirect", target: redirect.destination_url, reason }]
}

function describeNotice(link: Link, notice: Notice): Omit<SimulationStep, "kind"> {
  switch (notice) {
    case "password":
      return { target: "Password page", reason: "They enter the password first." }
    case "warning":
      return { target: "Sensitive content warning", reason: "They choose to continue." }
    case "scheduled": {
      const start = link.start_at ? `on ${formatDateTime(new Date(link.start_at))}` : "later"
      return { target: "“Not live yet” page", reason: `The link opens ${start}.` }
    }
    case "expired":
      return { target: "“Link has expired” page", reason: describeExpiry(link) }
    default:
      return {
        target: "“Link not found” page",
        reason: link.enabled ? "The link has been blocked." : "The link is switched off.",
      }
  }
}

function describeRedirectReason(
  link: Link,
  { reason, index }: Schemas["SimulatedRedirect"],
): string {
  const position = index ?? 0
  const rule = link.rules[position]
  const noMatchText = link.rules.length > 0 ? "No rule matches. " : ""
  if (reason === "rule") {
    return `Rule ${position + 1} is the first to match${rule ? `: ${describeCondition(rule)}` : ""}.`
  }
  if (reason === "rotation") {
    const percentage = getPercentages(link.rotation.map(({ weight }) => weight))[position]
    return `${noMatchText}The rotation picked ${getVariantLetter(position)}, as it does ${percentage}% of the time.`
  }
  if (reason === "fallback") return `${describeExpiry(link)} This is its address after expiry.`
  return `${noMatchText}This is the link’s destination.`
}

function describeExpiry({ click_limit, click_count, end_at }: Link): string {
  if (click_limit !== null && click_count >= click_limit) {
    return `The link has reached its limit of ${formatQuantity(click_limit, "click")}.`
  }
  return end_at
    ? `The link closes on ${formatDateTime(new Date(end_at))}.`
    : "The link has expired."
}
