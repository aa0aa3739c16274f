import { useIsFocused } from "@react-navigation/native"
import {
  keepPreviousData,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query"

import { createCsvFile } from "@/lib/csv-file"
import { getTimeZone } from "@/lib/format"
import type { Schemas } from "@/services/api/types"

import { queryKeys } from "./query-keys"
import { PERSISTED_QUERY } from "./query-options"
import { useApi, useServices } from "./use-services"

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
    placeholderData: keepPreviousData,
    // A covered screen skips the live refetches, and catches up when it is shown again.
    subscribed: useIsFocused(),
  })
}

/** Opens the share sheet with the range as a CSV file. */
export function useAnalyticsExport(
  target: { id: string; slug: string } | undefined,
): UseMutationResult<void, Error, AnalyticsRange> {
  const api = useApi()
  const { sharing } = useServices()
  return useMutation({
    mutationFn: async (range) => {
      const query = { target: target?.id, range, tz: getTimeZone() }
      const csv = await api.get("/api/analytics/export", { query })
      const fileName = `${target?.slug ?? "waypost"}-${range}-days.csv`
      await sharing.shareFile(createCsvFile(fileName, csv))
    },
  })
}
