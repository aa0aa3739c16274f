import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query"

import type { Schemas } from "@/services/api/types"

import { useApi } from "./use-services"

export function useVisitSimulation(
  linkId: string,
  visitor: Schemas["SimulatedVisitor"],
): UseQueryResult<Schemas["SimulationResult"]> {
  const api = useApi()
  return useQuery({
    queryKey: ["visit-simulation", linkId, visitor],
    queryFn: ({ signal }) =>
      api.post("/api/links/{link_id}/simulation", {
        path: { link_id: linkId },
        body: visitor,
        signal,
      }),
    placeholderData: keepPreviousData,
    // The result depends on the time and on chance, so it is never reused.
    gcTime: 0,
  })
}
