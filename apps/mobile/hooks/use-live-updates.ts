import {
  focusManager,
  type QueryClient,
  type QueryKey,
  useQueryClient,
} from "@tanstack/react-query"
import { useEffect, useSyncExternalStore } from "react"

import { type ThrottledTask, throttleTask } from "@/lib/task-throttle"
import type { Schemas } from "@/services/api/types"

import { queryKeys } from "./query-keys"
import { updateListItems } from "./query-options"
import { useConfig } from "./use-config"
import { useIsOnline } from "./use-connectivity"
import type { Link } from "./use-links"
import { useServices } from "./use-services"
import { useCurrentUser, useSessionStore } from "./use-session"

const REFETCH_PAUSE_MILLISECONDS = 1000
const REPORT_KEYS = [queryKeys.analytics, queryKeys.home]
const TARGET_KEYS = [queryKeys.links, queryKeys.pages]

type Page = Schemas["PageSummary"]

/** Keeps the cached visit counts current while the app is signed in and in the foreground. */
export function useLiveUpdates(): void {
  const { realtime } = useServices()
  const queryClient = useQueryClient()
  const url = useConfig()?.realtime_url
  const userId = useCurrentUser()?.id
  const isOnline = useIsOnline()
  const isInForeground = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  )

  useEffect(() => {
    if (!url || !userId || !isOnline || !isInForeground) return undefined
    const reports = createRefetchTask(queryClient, REPORT_KEYS)
    const targets = createRefetchTask(queryClient, TARGET_KEYS)
    // Read on each connection attempt, so that renewing the token keeps the socket open.
    const getToken = () => useSessionStore.getState().session?.token
    const disconnect = realtime.connect(url, getToken, {
      onVisitCounts: (counts) => {
        const { hasStatusChanged } = applyVisitCounts(queryClient, counts)
        if (hasStatusChanged) targets.request()
        reports.request()
      },
      onRefetch: () => {
        targets.request()
        reports.request()
      },
    })
    return () => {
      disconnect()
      reports.cancel()
      targets.cancel()
    }
  }, [realtime, queryClient, url, userId, isOnline, isInForeground])
}

function createRefetchTask(queryClient: QueryClient, keys: QueryKey[]): ThrottledTask {
  return throttleTask(
    () => Promise.all(keys.map((queryKey) => queryClient.invalidateQueries({ queryKey }))),
    REFETCH_PAUSE_MILLISECONDS,
  )
}

/** Writes `counts` into the cached links and pages, so that long lists need no refetch. */
function applyVisitCounts(
  queryClient: QueryClient,
  counts: Record<string, number>,
): { hasStatusChanged: boolean } {
  let hasStatusChanged = false

  function updateLink(link: Link): Link {
    const clickCount = counts[link.id] ?? 0
    if (clickCount <= link.click_count) return link
    if (link.click_limit !== null && clickCount >= link.click_limit) hasStatusChanged = true
    return { ...link, click_count: clickCount }
  }

  function updatePage(page: Page): Page {
    const viewCount = counts[page.id] ?? 0
    return viewCount > page.view_count ? { ...page, view_count: viewCount } : page
  }

  updateListItems<Link>(queryClient, queryKeys.linkLists, (links) => links.map(updateLink))
  updateListItems<Page>(queryClient, queryKeys.pageLists, (pages) => pages.map(updatePage))
  for (const id of Object.keys(counts)) {
    queryClient.setQueryData<Link>(queryKeys.getLink(id), (link) => link && updateLink(link))
    queryClient.setQueryData<Page>(queryKeys.getPage(id), (page) => page && updatePage(page))
  }
  // Writing marks a query as fresh, also one that is waiting for a refetch after an edit.
  for (const queryKey of TARGET_KEYS) {
    void queryClient.invalidateQueries({ queryKey, type: "inactive" })
  }
  return { hasStatusChanged }
}
