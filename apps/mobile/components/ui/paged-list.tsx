import { FlashList } from "@shopify/flash-list"
import type { InfiniteData, UseInfiniteQueryResult } from "@tanstack/react-query"
import { type ReactElement, useCallback } from "react"
import { ActivityIndicator, View } from "react-native"

import type { ResultPage } from "@/hooks/query-options"

import { PullToRefresh } from "./pull-to-refresh"
import { QueryBoundary } from "./query-boundary"
import { ScreenScrollView } from "./screen"
import { ListSkeleton } from "./skeleton"

type PagedListProps<Item> = {
  query: UseInfiniteQueryResult<InfiniteData<ResultPage<Item>>>
  /** Keep it stable with `useCallback`, so that a live update renders only the row it changes. */
  renderItem: (item: Item) => ReactElement
  emptyState: ReactElement
}

/** An endless list with pull to refresh, and every state of its query. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  emptyState,
}: PagedListProps<Item>): ReactElement {
  const renderListItem = useCallback(({ item }: { item: Item }) => renderItem(item), [renderItem])
  return (
    <QueryBoundary query={query} skeleton={<ListSkeleton />}>
      {({ pages }) => {
        const items = pages.flatMap((page) => page.items)
        if (items.length === 0)
          return <ScreenScrollView onRefresh={query.refetch}>{emptyState}</ScreenScrollView>
        return (
          <FlashList
            data={items}
            keyExtractor={(item) => item.id}
            renderItem={renderListItem}
            ItemSeparatorComponent={Separator}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            // A new record appears at the top, instead of above the visible rows.
            maintainVisibleContentPosition={{ disabled: true }}
            refreshControl={<PullToRefresh onRefresh={query.refetch} />}
            onEndReached={() =>
              query.hasNextPage && void query.fetchNextPage({ cancelRefetch: false })
            }
            // The footer's height keeps the last row clear of the floating button.
            ListFooterComponent={
              <View className="h-22 justify-center">
                {query.isFetchingNextPage && <ActivityIndicator />}
              </View>
            }
          />
        )
      }}
    </QueryBoundary>
  )
}

function Separator(): ReactElement {
  return <View className="mx-4 h-px bg-border" />
}
