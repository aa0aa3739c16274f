import { useQuery, type UseQueryResult } from "@tanstack/react-query"

import { getTimeZone } from "@/lib/format"
import type { Schemas } from "@/services/api/types"

import { queryKeys } from "./query-keys"
import { PERSISTED_QUERY } from "./query-options"
import { useApi } from "./use-services"

export type AnalyticsRange = 7 | 30 | 90

/** Without `targetId`, reports the whole account. */
export function useAnalytics(
  targetId: string | undefined,
  range: AnalyticsRange,
): UseQueryResult<Schemas["AnalyticsResponse"]> {
  const api = useApi()
  const query = { target: targetId, range, tz: getTimeZone() }
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: [...queryKeys.analytics, query],
    queryFn: ({ signal }) => api.get("/api/analytics", { query, signal }),
  })
}
