// What the query hooks share.
import type { InfiniteData, QueryClient, QueryKey } from "@tanstack/react-query"

export type ResultPage<Item> = { items: Item[]; next_cursor: string | null }

/** Spread into a query whose data should be available offline, also after a cold start. */
export const PERSISTED_QUERY = { gcTime: Infinity, meta: { isPersisted: true } }

/** Spread into an infinite query over a list endpoint. */
export const CURSOR_PAGING = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: { next_cursor: string | null }) => page.next_cursor,
}

/** Returns the `initialData` options that start a detail query from a cached list's item. */
export function getInitialDataFromLists<Item extends { id: string }>(
  queryClient: QueryClient,
  listKey: QueryKey,
  id: string,
): { initialData: () => Item | undefined; initialDataUpdatedAt: () => number | undefined } {
  function findItem(): { item: Item; updatedAt: number } | undefined {
    for (const { state } of queryClient.getQueryCache().findAll({ queryKey: listKey })) {
      const pages = (state.data as InfiniteData<ResultPage<Item>> | undefined)?.pages
      const item = pages?.flatMap((page) => page.items).find((candidate) => candidate.id === id)
      if (item) return { item, updatedAt: state.dataUpdatedAt }
    }
    return undefined
  }
  return { initialData: () => findItem()?.item, initialDataUpdatedAt: () => findItem()?.updatedAt }
}

/** Rewrites the items of every cached list under `listKey`. */
export function updateListItems<Item>(
  queryClient: QueryClient,
  listKey: QueryKey,
  updateItems: (items: Item[]) => Item[],
): void {
  queryClient.setQueriesData<InfiniteData<ResultPage<Item>>>(
    { queryKey: listKey },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({ ...page, items: updateItems(page.items) })),
      },
  )
}
