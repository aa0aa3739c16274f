import type { ReactElement } from "react"

import { TargetSummary } from "@/components/targets/target-summary"
import type { PageListItem } from "@/hooks/use-pages"
import { DEFAULT_THEME } from "@/lib/pages/theme"

import { PageAvatar } from "./theme-sample"

export function PageSummary({ page }: { page: PageListItem }): ReactElement {
  const theme = { ...DEFAULT_THEME, ...page.theme }
  return (
    <TargetSummary
      slug={page.slug}
      shortUrl={page.short_url}
      subtitle={page.title}
      visitCount={page.view_count}
      status={page.status}
      leading={<PageAvatar theme={theme} title={page.title} url={page.avatar_url} size={40} />}
    />
  )
}
