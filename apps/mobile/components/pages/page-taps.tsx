import type { ReactElement } from "react"

import { BreakdownTable } from "@/components/analytics/breakdown-table"
import { Section } from "@/components/ui/list"
import { Text } from "@/components/ui/text"
import { usePage, useTapTargets } from "@/hooks/use-pages"
import { formatQuantity } from "@/lib/format"
import { sumTaps } from "@/lib/pages/taps"

/** Ranks a page's buttons and social icons by their all-time taps. */
export function PageTaps({ pageId }: { pageId: string }): ReactElement | null {
  const targets = useTapTargets(usePage(pageId).data)
  if (targets.length === 0) return null
  const totalCount = sumTaps(targets)
  const rows = targets
    .map(({ label, tapCount }) => ({ label, count: tapCount }))
    .sort((first, second) => second.count - first.count)
  return (
    <Section title={formatQuantity(totalCount, "tap")}>
      {totalCount === 0 ? (
        <Text variant="caption">Taps on each button and social icon appear here.</Text>
      ) : (
        <BreakdownTable rows={rows} />
      )}
    </Section>
  )
}
