import { useQuery } from "@tanstack/react-query"
import { useDebounce } from "use-debounce"

import { webUrlSchema } from "@/lib/schemas/fields"
import { removeUtmParameters } from "@/lib/utm"

import { useApi } from "./use-services"

// Long enough that the server does not fetch half-typed addresses.
const DEBOUNCE_MILLISECONDS = 900

/** Returns the title of the page at `destinationText`, or null while there is none. */
export function useTitleSuggestion(destinationText: string, isEnabled: boolean): string | null {
  const api = useApi()
  // The fetch omits the campaign parameters, so that it does not count as a campaign visit.
  const url = removeUtmParameters(webUrlSchema.safeParse(destinationText).data ?? "")
  const [settledUrl] = useDebounce(url, DEBOUNCE_MILLISECONDS)
  const { data } = useQuery({
    queryKey: ["title-suggestion", url],
    queryFn: ({ signal }) => api.post("/api/links/title-suggestion", { body: { url }, signal }),
    enabled: isEnabled && url !== "" && url === settledUrl,
    staleTime: Infinity,
  })
  return (isEnabled && data?.title) || null
}
