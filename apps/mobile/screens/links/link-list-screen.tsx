import { useNavigation } from "@react-navigation/native"
import Link2 from "lucide-react-native/icons/link-2"
import Plus from "lucide-react-native/icons/plus"
import SearchX from "lucide-react-native/icons/search-x"
import { type ReactElement, useState } from "react"
import { View } from "react-native"

import { LinkSummary } from "@/components/links/link-summary"
import { Button, FloatingCreateButton } from "@/components/ui/button"
import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { EmptyState } from "@/components/ui/empty-state"
import { PagedList } from "@/components/ui/paged-list"
import { Screen } from "@/components/ui/screen"
import { SearchField } from "@/components/ui/search-field"
import { SwipeableRow } from "@/components/ui/swipeable-row"
import { useIsOnline } from "@/hooks/use-connectivity"
import { type Link, useDeleteLink, useLinks } from "@/hooks/use-links"
import { useToast } from "@/hooks/use-toast"

export function LinkListScreen(): ReactElement {
  const navigation = useNavigation()
  const isOnline = useIsOnline()
  const { showSuccess, showError } = useToast()
  const [search, setSearch] = useState("")
  const [linkToDelete, setLinkToDelete] = useState<Link | null>(null)
  const links = useLinks(search)
  const deleteLink = useDeleteLink()
  const hasNoLinks =
    search === "" && !links.isPlaceholderData && links.data?.pages[0]?.items.length === 0
  const openEditor = () => navigation.navigate("LinkEditor")

  return (
    <Screen title="Links" leading="menu">
      {!hasNoLinks && (
        <View className="px-4 pb-2">
          <SearchField placeholder="Search links" onSearch={setSearch} />
        </View>
      )}
      <PagedList
        query={links}
        renderItem={(link) => (
          <SwipeableRow
            id={link.id}
            onPress={() => navigation.navigate("LinkDetail", { linkId: link.id })}
            onDelete={() => setLinkToDelete(link)}
          >
            <LinkSummary link={link} />
          </SwipeableRow>
        )}
        emptyState={
          hasNoLinks ? (
            <EmptyState
              hasIllustration
              icon={Link2}
              title="No links yet"
              message="Turn a long address into one that is easy to share, and see who opens it."
            >
              <Button
                label="Create"
                icon={Plus}
                className="px-10"
                disabled={!isOnline}
                onPress={openEditor}
              />
            </EmptyState>
          ) : (
            <EmptyState icon={SearchX} title="No matching links" message="Try another word." />
          )
        }
      />
      {!hasNoLinks && <FloatingCreateButton label="New link" onPress={openEditor} />}
      {linkToDelete && (
        <ConfirmDialog
          title={`Delete /${linkToDelete.slug}?`}
          message="The short link stops working and its visits are deleted. This can’t be undone."
          confirmLabel="Delete"
          isPending={deleteLink.isPending}
          onCancel={() => setLinkToDelete(null)}
          onConfirm={() =>
            deleteLink
              .mutateAsync(linkToDelete.id)
              .then(() => showSuccess("Link deleted"), showError)
              .finally(() => setLinkToDelete(null))
          }
        />
      )}
    </Screen>
  )
}
