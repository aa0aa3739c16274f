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

import type { RequestParameters } from "@/services/api/operations"
import type { Schemas } from "@/services/api/types"

import { queryKeys } from "./query-keys"
import {
  CURSOR_PAGING,
  getInitialDataFromLists,
  PERSISTED_QUERY,
  updateListItems,
} from "./query-options"
import { useApi } from "./use-services"

export type Link = Schemas["LinkResponse"]
export type LinkFilters = NonNullable<RequestParameters<"get", "/api/links">["query"]>

const TAGS_KEY = [...queryKeys.links, "tags"]

export function useLinks(
  filters: LinkFilters = {},
): UseInfiniteQueryResult<InfiniteData<Schemas["LinkList"]>> {
  const api = useApi()
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    ...(!filters.search && PERSISTED_QUERY),
    queryKey: [...queryKeys.linkLists, filters],
    queryFn: ({ pageParam, signal }) =>
      api.get("/api/links", { query: { ...filters, cursor: pageParam }, signal }),
    placeholderData: keepPreviousData,
  })
}

export function useLink(linkId: string): UseQueryResult<Link> {
  const api = useApi()
  const queryClient = useQueryClient()
  return useQuery({
    ...PERSISTED_QUERY,
    ...getInitialDataFromLists<Link>(queryClient, queryKeys.linkLists, linkId),
    queryKey: queryKeys.getLink(linkId),
    queryFn: ({ signal }) => api.get("/api/links/{link_id}", { path: { link_id: linkId }, signal }),
  })
}

/** The owner's tags, the most used first. */
export function useTags(): Schemas["TagUsage"][] {
  const api = useApi()
  const { data } = useQuery({
    ...PERSISTED_QUERY,
    queryKey: TAGS_KEY,
    queryFn: ({ signal }) => api.get("/api/tags", { signal }),
  })
  return data?.items ?? []
}

/** The QR codes that lead through a link, fetched anew for each use. */
export function useDependentQrCodes(linkId: string): UseQueryResult<Schemas["QrCodeList"]> {
  const api = useApi()
  return useQuery({
    queryKey: [...queryKeys.qrCodes, "by-link", linkId],
    queryFn: ({ signal }) => api.get("/api/qr", { query: { link_id: linkId }, signal }),
    gcTime: 0,
  })
}

export function useCreateLink(): UseMutationResult<Link, Error, Schemas["LinkCreate"]> {
  const api = useApi()
  const cacheLink = useCacheSavedLink()
  return useMutation({
    mutationFn: (body) => api.post("/api/links", { body }),
    onSuccess: cacheLink,
  })
}

export function useDuplicateLink(): UseMutationResult<
  Link,
  Error,
  Schemas["LinkDuplication"] & { id: string }
> {
  const api = useApi()
  const cacheLink = useCacheSavedLink()
  return useMutation({
    mutationFn: ({ id, ...body }) =>
      api.post("/api/links/{link_id}/duplicate", { path: { link_id: id }, body }),
    onSuccess: cacheLink,
  })
}

export function useUpdateLink(): UseMutationResult<
  Link,
  Error,
  Schemas["LinkUpdate"] & { id: string }
> {
  const api = useApi()
  const cacheLink = useCacheSavedLink()
  return useMutation({
    mutationFn: ({ id, ...body }) =>
      api.patch("/api/links/{link_id}", { path: { link_id: id }, body }),
    onSuccess: cacheLink,
  })
}

export function useDeleteLink(): UseMutationResult<void, Error, string> {
  const api = useApi()
  const queryClient = useQueryClient()
  return useMutation({
    mutationFn: (linkId) => api.delete("/api/links/{link_id}", { path: { link_id: linkId } }),
    onSuccess: (_, linkId) => {
      updateListItems<Link>(queryClient, queryKeys.linkLists, (links) =>
        links.filter((link) => link.id !== linkId),
      )
      queryClient.removeQueries({ queryKey: queryKeys.getLink(linkId) })
      // A list that is being fetched would otherwise bring the link back.
      void queryClient.invalidateQueries({ queryKey: queryKeys.linkLists, fetchStatus: "fetching" })
      for (const queryKey of [TAGS_KEY, queryKeys.home, queryKeys.analytics, queryKeys.qrCodes]) {
        void queryClient.invalidateQueries({ queryKey })
      }
    },
  })
}

function useCacheSavedLink(): (link: Link) => void {
  const queryClient = useQueryClient()
  return (link) => {
    queryClient.setQueryData(queryKeys.getLink(link.id), link)
    updateListItems<Link>(queryClient, queryKeys.linkLists, (links) =>
      links.map((item) => (item.id === link.id ? link : item)),
    )
    for (const queryKey of [queryKeys.linkLists, TAGS_KEY, queryKeys.home, queryKeys.qrCodes]) {
      void queryClient.invalidateQueries({ queryKey })
    }
  }
}
