import Pencil from "lucide-react-native/icons/pencil"
import Trash2 from "lucide-react-native/icons/trash-2"
import { type ReactElement, useState } from "react"

import { TargetTrend } from "@/components/analytics/target-trend"
import { DeletePageDialog } from "@/components/pages/delete-page-dialog"
import { PageActions } from "@/components/pages/page-actions"
import { PageTaps } from "@/components/pages/page-taps"
import { TargetOverview } from "@/components/targets/target-overview"
import { IconButton } from "@/components/ui/button"
import { ListGroup, ListRow } from "@/components/ui/list"
import { QueryBoundary } from "@/components/ui/query-boundary"
import { Screen, ScreenScrollView } from "@/components/ui/screen"
import { DetailSkeleton } from "@/components/ui/skeleton"
import { useIsOnline } from "@/hooks/use-connectivity"
import { type PageListItem, usePageOrListItem, useRefreshPage } from "@/hooks/use-pages"
import type { ScreenProps } from "@/navigation/routes"

export function PageDetailScreen({ navigation, route }: ScreenProps<"PageDetail">): ReactElement {
  const { pageId } = route.params
  const isOnline = useIsOnline()
  const query = usePageOrListItem(pageId)
  const refreshPage = useRefreshPage(pageId)
  const [pageToDelete, setPageToDelete] = useState<PageListItem | null>(null)
  return (
    <Screen
      title={query.data?.title ?? "Page"}
      leading="back"
      actions={
        <IconButton
          label="Edit"
          icon={Pencil}
          onPress={() => navigation.navigate("PageEditor", { pageId })}
        />
      }
    >
      <QueryBoundary query={query} skeleton={<DetailSkeleton />}>
        {(page) => (
          <ScreenScrollView onRefresh={refreshPage}>
            <TargetOverview
              slug={page.slug}
              shortUrl={page.short_url}
              subtitle={page.title}
              status={page.status}
              name={page.title}
            />
            <PageActions page={page} />
            <TargetTrend
              target={{ id: page.id, type: "page", slug: page.slug }}
              visitCount={page.view_count}
            />
            <PageTaps pageId={page.id} />
            <ListGroup>
              <ListRow
                icon={Trash2}
                label="Delete page"
                isDestructive
                trailing={null}
                disabled={!isOnline}
                onPress={() => setPageToDelete(page)}
              />
            </ListGroup>
          </ScreenScrollView>
        )}
      </QueryBoundary>
      {pageToDelete && (
        <DeletePageDialog
          page={pageToDelete}
          onClose={() => setPageToDelete(null)}
          onDeleted={navigation.goBack}
        />
      )}
    </Screen>
  )
}
