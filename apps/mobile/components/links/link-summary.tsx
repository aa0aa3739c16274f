import type { ReactElement } from "react"

import { TargetSummary } from "@/components/targets/target-summary"
import type { Link } from "@/hooks/use-links"
import { formatQuantity, formatUrl } from "@/lib/format"

export function LinkSummary({ link }: { link: Link }): ReactElement {
  const details = [
    link.is_destination_broken && "Broken",
    link.rules.length > 0 && formatQuantity(link.rules.length, "rule"),
    link.rotation.length > 0 && "A/B",
    formatUrl(link.rotation[0]?.url ?? link.destination_url),
  ]
  return (
    <TargetSummary
      slug={link.slug}
      shortUrl={link.short_url}
      subtitle={details.filter(Boolean).join(" · ")}
      hasProblem={link.is_destination_broken}
      visitCount={link.click_count}
      status={link.status}
    />
  )
}
