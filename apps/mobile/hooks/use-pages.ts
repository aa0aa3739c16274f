import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query"
import { useMemo } from "react"

import { listTapTargets, type TapTarget } from "@/lib/pages/taps"
import type { Schemas } from "@/services/api/types"

import { queryKeys } from "./query-keys"
import {
  CURSOR_PAGING,
  getInitialDataFromLists,
  PERSISTED_QUERY,
  updateListItems,
} from "./query-options"
import { useApi } from "./use-services"

export type Page = Schemas["PageResponse"]
/** A page without its blocks and SEO fields, as lists hold it. */
export type PageListItem = Schemas["PageSummary"]
export type PageFilter = { search: string; status?: Page["status"] }

export function usePages(
  filter: PageFilter,
): UseInfiniteQueryResult<InfiniteData<Schemas["PageList"]>> {
  const api = useApi()
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    ...(filter.search === "" && PERSISTED_QUERY),
    queryKey: [...queryKeys.pageLists, filter],
    queryFn: ({ pageParam, signal }) =>
      api.get("/api/pages", { query: { ...filter, cursor: pageParam }, signal }),
    placeholderData: keepPreviousData,
  })
}

export function usePage(pageId: string): UseQueryResult<Page> {
  const api = useApi()
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: queryKeys.getPage(pageId),
    queryFn: ({ signal }) => api.get("/api/pages/{page_id}", { path: { page_id: pageId }, signal }),
  })
}

/** Like `usePage`, but has a cached list's item as its data until the page has loaded. */
export function usePageOrListItem(pageId: string): UseQueryResult<Page | PageListItem> {
  const query = usePage(pageId)
  const cached = getInitialDataFromLists(useQueryClient(), queryKeys.pageLists, pageId)
  if (query.data) return query
  return {
    ...query,
    data: cached.initialData(),
    dataUpdatedAt: cached.initialDataUpdatedAt() ?? 0,
  } as UseQueryResult<PageListItem>
}

/** Is empty until the counts have loaded, and for a page that is not saved yet. */
export function useTapTargets(page: Page | undefined): TapTarget[] {
  const api = useApi()
  const pageId = page?.id ?? ""
  const { data } = useQuery({
    ...PERSISTED_QUERY,
    enabled: page !== undefined,
    queryKey: [...queryKeys.analytics, "taps", pageId],
    queryFn: ({ signal }) =>
      api.get("/api/pages/{page_id}/taps", { path: { page_id: pageId }, signal }),
  })
  const blocks = page?.blocks
  return useMemo(() => (blocks && data ? listTapTargets(blocks, data.items) : []), [blocks, data])
}

/** Refetches a page and its tap counts. */
export function useRefreshPage(pageId: string): () => Promise<unknown> {
  const queryClient = useQueryClient()
  return () =>
    Promise.all(
      [queryKeys.getPage(pageId), queryKeys.analytics].map((queryKey) =>
        queryClient.invalidateQueries({ queryKey }),
      ),
    )
}

export function useCreatePage(): UseMutationResult<Page, Error, Schemas["PageCreate"]> {
  const api = useApi()
  return useMutation({
    mutationFn: (body) => api.post("/api/pages", { body }),
    onSuccess: useCacheSavedPage(),
  })
}

export function useUpdatePage(): UseMutationResult<
  Page,
  Error,
  Schemas["PageUpdate"] & { id: string }
> {
  const api = useApi()
  return useMutation({
    mutationFn: ({ id, ...body }) =>
      api.patch("/api/pages/{page_id}", { path: { page_id: id }, body }),
    onSuccess: useCacheSavedPage(),
  })
}

export function useDeletePage(): UseMutationResult<void, Error, string> {
  const api = useApi()
  const queryClient = useQueryClient()
  return useMutation({
    mutationFn: (pageId) => api.delete("/api/pages/{page_id}", { path: { page_id: pageId } }),
    onSuccess: (_, pageId) => {
      updateListItems<PageListItem>(queryClient, queryKeys.pageLists, (pages) =>
        pages.filter((page) => page.id !== pageId),
      )
      queryClient.removeQueries({ queryKey: queryKeys.getPage(pageId) })
      void queryClient.invalidateQueries({ queryKey: queryKeys.home })
      void queryClient.invalidateQueries({ queryKey: queryKeys.analytics })
    },
  })
}

function useCacheSavedPage(): (page: Page) => void {
  const queryClient = useQueryClient()
  return (page) => {
    queryClient.setQueryData(queryKeys.getPage(page.id), page)
    void queryClient.invalidateQueries({ queryKey: queryKeys.pageLists })
    void queryClient.invalidateQueries({ queryKey: queryKeys.home })
  }
}
