import { useQuery } from "@tanstack/react-query"

import type { Schemas } from "@/services/api/types"

import { queryKeys } from "./query-keys"
import { PERSISTED_QUERY } from "./query-options"
import { useApi } from "./use-services"

export function useConfig(): Schemas["ClientConfig"] | undefined {
  const api = useApi()
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: queryKeys.config,
    queryFn: () => api.get("/api/config", {}),
  }).data
}
