import { useNavigation } from "@react-navigation/native"
import ArrowUpDown from "lucide-react-native/icons/arrow-up-down"
import Link2 from "lucide-react-native/icons/link-2"
import Plus from "lucide-react-native/icons/plus"
import SearchX from "lucide-react-native/icons/search-x"
import { type ReactElement, useCallback, useState } from "react"

import { DeleteLinkDialog } from "@/components/links/delete-link-dialog"
import { LinkFilterBar } from "@/components/links/link-filter-bar"
import { LinkSummary } from "@/components/links/link-summary"
import { Button, FloatingCreateButton, IconButton } from "@/components/ui/button"
import type { Option } from "@/components/ui/chips"
import { EmptyState } from "@/components/ui/empty-state"
import { OptionSheet } from "@/components/ui/option-sheet"
import { PagedList } from "@/components/ui/paged-list"
import { Screen } from "@/components/ui/screen"
import { SwipeableRow } from "@/components/ui/swipeable-row"
import { useIsOnline } from "@/hooks/use-connectivity"
import { type Link, type LinkFilters, useLinks } from "@/hooks/use-links"

const SORT_OPTIONS: Option<LinkFilters["sort"]>[] = [
  { value: undefined, label: "Newest first" },
  { value: "oldest", label: "Oldest first" },
  { value: "clicks", label: "Most clicks" },
  { value: "slug", label: "A to Z" },
]

export function LinkListScreen(): ReactElement {
  const navigation = useNavigation()
  const isOnline = useIsOnline()
  const [filters, setFilters] = useState<LinkFilters>({})
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false)
  const [linkToDelete, setLinkToDelete] = useState<Link | null>(null)
  const links = useLinks(filters)
  const hasStatusOrTag = Boolean(filters.status || filters.tag)
  const hasNoLinks =
    !filters.search &&
    !hasStatusOrTag &&
    !links.isPlaceholderData &&
    links.data?.pages.every((page) => page.items.length === 0 && page.next_cursor === null)
  const changeFilters = (changes: LinkFilters) =>
    setFilters((previous) => ({ ...previous, ...changes }))
  const openEditor = () => navigation.navigate("LinkEditor")
  const renderRow = useCallback(
    (link: Link) => (
      <SwipeableRow
        id={link.id}
        onPress={() => navigation.navigate("LinkDetail", { linkId: link.id })}
        onDelete={() => setLinkToDelete(link)}
      >
        <LinkSummary link={link} />
      </SwipeableRow>
    ),
    [navigation],
  )

  return (
    <Screen
      title="Links"
      leading="menu"
      actions={
        !hasNoLinks && (
          <IconButton
            label="Sort"
            icon={ArrowUpDown}
            color={filters.sort ? "accent" : "foreground"}
            onPress={() => setIsSortSheetOpen(true)}
          />
        )
      }
    >
      {!hasNoLinks && <LinkFilterBar filters={filters} onChange={changeFilters} />}
      <PagedList
        // A new key returns the list to its top.
        key={JSON.stringify(filters)}
        query={links}
        renderItem={renderRow}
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
            <EmptyState
              icon={SearchX}
              title="No matching links"
              message={
                hasStatusOrTag
                  ? "None of your links fits these filters."
                  : "Search by short link, title or destination."
              }
            >
              {hasStatusOrTag && (
                <Button
                  label="Clear filters"
                  variant="secondary"
                  onPress={() => changeFilters({ status: undefined, tag: undefined })}
                />
              )}
            </EmptyState>
          )
        }
      />
      {!hasNoLinks && <FloatingCreateButton label="New link" onPress={openEditor} />}
      <OptionSheet
        title="Sort by"
        isOpen={isSortSheetOpen}
        onClose={() => setIsSortSheetOpen(false)}
        options={SORT_OPTIONS}
        value={filters.sort}
        onChange={(sort) => changeFilters({ sort })}
      />
      {linkToDelete && (
        <DeleteLinkDialog link={linkToDelete} onClose={() => setLinkToDelete(null)} />
      )}
    </Screen>
  )
}
