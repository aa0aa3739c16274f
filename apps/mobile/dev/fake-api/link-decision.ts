// The fake's version of the server's link status and redirect decision.
import type { Schemas } from "@/services/api/types"

type Link = Schemas["LinkResponse"]

export function getLinkStatus(link: Link, now: Date): Link["status"] {
  if (link.start_at && now < new Date(link.start_at)) return "scheduled"
  if (link.end_at && now > new Date(link.end_at)) return "expired"
  if (link.click_limit !== null && link.click_count >= link.click_limit) return "expired"
  return link.enabled ? "active" : "disabled"
}

export function listGates(
  target: Pick<Link, "has_password" | "sensitive">,
): ("password" | "warning")[] {
  return [
    ...(target.has_password ? (["password"] as const) : []),
    ...(target.sensitive ? (["warning"] as const) : []),
  ]
}

/** Returns the pages that `visitor` sees, and the redirect that follows them. */
export function decideVisit(
  link: Link,
  visitor: Schemas["SimulatedVisitor"],
  now: Date,
): Schemas["SimulationResult"] {
  const status = getLinkStatus(link, now)
  if (!link.enabled) return { notices: ["not_found"], redirect: null }
  if (status === "scheduled") return { notices: ["scheduled"], redirect: null }
  if (status !== "expired") {
    return { notices: listGates(link), redirect: chooseRedirect(link, visitor) }
  }
  if (!link.fallback_url) return { notices: ["expired"], redirect: null }
  return {
    notices: listGates(link),
    redirect: { destination_url: link.fallback_url, reason: "fallback", index: null },
  }
}

function chooseRedirect(
  { rules, rotation, destination_url }: Link,
  visitor: Schemas["SimulatedVisitor"],
): Schemas["SimulatedRedirect"] {
  for (const [index, { kind, value, url }] of rules.entries()) {
    if (visitor[kind] === value) return { destination_url: url, reason: "rule", index }
  }
  let remainingWeight = Math.random() * rotation.reduce((sum, { weight }) => sum + weight, 0)
  for (const [index, { url, weight }] of rotation.entries()) {
    remainingWeight -= weight
    if (remainingWeight < 0) return { destination_url: url, reason: "rotation", index }
  }
  return { destination_url, reason: "destination", index: null }
}
