import { useNavigation } from "@react-navigation/native"
import PanelsTopLeft from "lucide-react-native/icons/panels-top-left"
import Plus from "lucide-react-native/icons/plus"
import SearchX from "lucide-react-native/icons/search-x"
import { type ReactElement, useCallback, useState } from "react"
import { View } from "react-native"

import { DeletePageDialog } from "@/components/pages/delete-page-dialog"
import { PageSummary } from "@/components/pages/page-summary"
import { Button, FloatingCreateButton } from "@/components/ui/button"
import { ChipGroup } from "@/components/ui/chips"
import { EmptyState } from "@/components/ui/empty-state"
import { PagedList } from "@/components/ui/paged-list"
import { Screen } from "@/components/ui/screen"
import { SearchField } from "@/components/ui/search-field"
import { SwipeableRow } from "@/components/ui/swipeable-row"
import { type PageFilter, type PageListItem, usePages } from "@/hooks/use-pages"

const STATUS_OPTIONS = [
  { value: undefined, label: "All" },
  { value: "active", label: "Active" },
  { value: "disabled", label: "Disabled" },
] as const

export function PageListScreen(): ReactElement {
  const navigation = useNavigation()
  const [search, setSearch] = useState("")
  const [status, setStatus] = useState<PageFilter["status"]>()
  const [pageToDelete, setPageToDelete] = useState<PageListItem | null>(null)
  const query = usePages({ search, status })
  const isFiltered = search !== "" || status !== undefined
  const hasNoPages =
    !isFiltered && !query.isPlaceholderData && query.data?.pages[0]?.items.length === 0
  const openEditor = () => navigation.navigate("PageEditor")
  const renderRow = useCallback(
    (page: PageListItem) => (
      <SwipeableRow
        id={page.id}
        onPress={() => navigation.navigate("PageDetail", { pageId: page.id })}
        onDelete={() => setPageToDelete(page)}
      >
        <PageSummary page={page} />
      </SwipeableRow>
    ),
    [navigation],
  )

  return (
    <Screen title="Pages" leading="menu">
      {!hasNoPages && (
        <View className="gap-1 px-4">
          <SearchField placeholder="Search pages" onSearch={setSearch} />
          <ChipGroup options={STATUS_OPTIONS} value={status} onChange={setStatus} />
        </View>
      )}
      <PagedList
        query={query}
        renderItem={renderRow}
        emptyState={
          hasNoPages ? (
            <EmptyState
              hasIllustration
              icon={PanelsTopLeft}
              title="No pages yet"
              message="Put your links, videos and contact details on one page of your own design."
            >
              <Button label="Create" icon={Plus} className="px-10" onPress={openEditor} />
            </EmptyState>
          ) : (
            <EmptyState
              icon={SearchX}
              title="No matching pages"
              message="Try another word or filter."
            />
          )
        }
      />
      {!hasNoPages && <FloatingCreateButton label="New page" onPress={openEditor} />}
      {pageToDelete && (
        <DeletePageDialog page={pageToDelete} onClose={() => setPageToDelete(null)} />
      )}
    </Screen>
  )
}
