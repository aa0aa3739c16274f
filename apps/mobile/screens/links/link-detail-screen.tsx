import CopyPlus from "lucide-react-native/icons/copy-plus"
import Pencil from "lucide-react-native/icons/pencil"
import Trash2 from "lucide-react-native/icons/trash-2"
import Unlink from "lucide-react-native/icons/unlink"
import { type ReactElement, useState } from "react"

import { TargetTrend } from "@/components/analytics/target-trend"
import { DeleteLinkDialog } from "@/components/links/delete-link-dialog"
import { LinkDestinations } from "@/components/links/link-destinations"
import { LinkSettings } from "@/components/links/link-settings"
import { TargetOverview } from "@/components/targets/target-overview"
import { Banner } from "@/components/ui/banner"
import { IconButton } from "@/components/ui/button"
import { ListGroup, ListRow } from "@/components/ui/list"
import { QueryBoundary } from "@/components/ui/query-boundary"
import { Screen, ScreenScrollView } from "@/components/ui/screen"
import { DetailSkeleton } from "@/components/ui/skeleton"
import { useIsOnline } from "@/hooks/use-connectivity"
import { useLink } from "@/hooks/use-links"
import { formatUrl } from "@/lib/format"
import type { ScreenProps } from "@/navigation/routes"

export function LinkDetailScreen({ navigation, route }: ScreenProps<"LinkDetail">): ReactElement {
  const { linkId } = route.params
  const query = useLink(linkId)
  const isOnline = useIsOnline()
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false)
  return (
    <Screen
      title={query.data?.title ?? "Link"}
      leading="back"
      actions={
        <IconButton
          label="Edit"
          icon={Pencil}
          disabled={!query.data}
          onPress={() => navigation.navigate("LinkEditor", { linkId })}
        />
      }
    >
      <QueryBoundary query={query} skeleton={<DetailSkeleton />}>
        {(link) => (
          <ScreenScrollView onRefresh={query.refetch}>
            {link.is_destination_broken && (
              <Banner
                icon={Unlink}
                tone="destructive"
                message="The destination didn’t open in our last checks. Visitors may see an error."
              />
            )}
            <TargetOverview
              slug={link.slug}
              shortUrl={link.short_url}
              subtitle={
                link.rotation.length > 0
                  ? `Rotates ${link.rotation.length} destinations`
                  : formatUrl(link.destination_url)
              }
              status={link.status}
              name={link.title ?? link.slug}
              linkId={link.id}
            />
            <TargetTrend
              target={{ id: link.id, type: "link", slug: link.slug }}
              visitCount={link.click_count}
            />
            <LinkDestinations link={link} />
            <LinkSettings link={link} />
            <ListGroup>
              <ListRow
                icon={CopyPlus}
                label="Duplicate"
                disabled={!isOnline}
                onPress={() => navigation.navigate("LinkEditor", { duplicateOfId: linkId })}
              />
              <ListRow
                isDestructive
                icon={Trash2}
                label="Delete link"
                trailing={null}
                disabled={!isOnline}
                onPress={() => setIsConfirmingDeletion(true)}
              />
            </ListGroup>
            {isConfirmingDeletion && (
              <DeleteLinkDialog
                link={link}
                onClose={() => setIsConfirmingDeletion(false)}
                onDeleted={navigation.goBack}
              />
            )}
          </ScreenScrollView>
        )}
      </QueryBoundary>
    </Screen>
  )
}
