import { useIsFocused } from "@react-navigation/native"
import { useQuery, type UseQueryResult } from "@tanstack/react-query"

import { getTimeZone } from "@/lib/format"
import type { Schemas } from "@/services/api/types"

import { queryKeys } from "./query-keys"
import { PERSISTED_QUERY } from "./query-options"
import { useApi } from "./use-services"

export type Home = Schemas["HomeResponse"]

export function useHome(): UseQueryResult<Home> {
  const api = useApi()
  return useQuery({
    ...PERSISTED_QUERY,
    // The key has no time zone, so that the cached Home is still there offline after a flight.
    queryKey: queryKeys.home,
    queryFn: ({ signal }) => api.get("/api/home", { query: { tz: getTimeZone() }, signal }),
    // The tab stays mounted; it skips the live refetches until it is shown again.
    subscribed: useIsFocused(),
  })
}
