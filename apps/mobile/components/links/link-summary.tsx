import type { ReactElement } from "react"

import { TargetSummary } from "@/components/targets/target-summary"
import type { Link } from "@/hooks/use-links"
import { formatUrl } from "@/lib/format"

export function LinkSummary({ link }: { link: Link }): ReactElement {
  return (
    <TargetSummary
      slug={link.slug}
      shortUrl={link.short_url}
      subtitle={formatUrl(link.destination_url)}
      visitCount={link.click_count}
      status={link.status}
    />
  )
}
