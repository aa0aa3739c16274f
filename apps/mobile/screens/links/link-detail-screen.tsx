import Pencil from "lucide-react-native/icons/pencil"
import type { ReactElement } from "react"

import { TargetTrend } from "@/components/analytics/target-trend"
import { TargetOverview } from "@/components/targets/target-overview"
import { IconButton } from "@/components/ui/button"
import { QueryBoundary } from "@/components/ui/query-boundary"
import { Screen, ScreenScrollView } from "@/components/ui/screen"
import { DetailSkeleton } from "@/components/ui/skeleton"
import { useLink } from "@/hooks/use-links"
import { formatUrl } from "@/lib/format"
import type { ScreenProps } from "@/navigation/routes"

export function LinkDetailScreen({ navigation, route }: ScreenProps<"LinkDetail">): ReactElement {
  const { linkId } = route.params
  const query = useLink(linkId)
  return (
    <Screen
      title={query.data?.title ?? "Link"}
      leading="back"
      actions={
        <IconButton
          label="Edit"
          icon={Pencil}
          onPress={() => navigation.navigate("LinkEditor", { linkId })}
        />
      }
    >
      <QueryBoundary query={query} skeleton={<DetailSkeleton />}>
        {(link) => (
          <ScreenScrollView onRefresh={query.refetch}>
            <TargetOverview
              slug={link.slug}
              shortUrl={link.short_url}
              subtitle={formatUrl(link.destination_url)}
              status={link.status}
              name={link.title ?? link.slug}
              linkId={link.id}
            />
            <TargetTrend
              target={{ id: link.id, type: "link", slug: link.slug }}
              visitCount={link.click_count}
            />
          </ScreenScrollView>
        )}
      </QueryBoundary>
    </Screen>
  )
}
