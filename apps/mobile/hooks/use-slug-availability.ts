import { useQuery } from "@tanstack/react-query"
import { useDebounce } from "use-debounce"

import { slugSchema } from "@/lib/schemas/fields"

import { useIsOnline } from "./use-connectivity"
import { useApi } from "./use-services"

const DEBOUNCE_MILLISECONDS = 300

export type SlugAvailability = "unknown" | "checking" | "available" | "taken"

/** Checks `text` once typing pauses. `savedSlug` is the edited record's own, so it is not checked. */
export function useSlugAvailability(text: string, savedSlug?: string): SlugAvailability {
  const api = useApi()
  const isOnline = useIsOnline()
  const slug = slugSchema.safeParse(text).data ?? ""
  const [settledSlug] = useDebounce(slug, DEBOUNCE_MILLISECONDS)
  const isCheckable = isOnline && slug !== "" && slug !== savedSlug
  const { data, isError } = useQuery({
    queryKey: ["slug-availability", slug],
    queryFn: ({ signal }) => api.get("/api/slugs/availability", { query: { slug }, signal }),
    enabled: isCheckable && slug === settledSlug,
    gcTime: 0,
  })

  if (!isCheckable || isError) return "unknown"
  if (!data) return "checking"
  return data.is_available ? "available" : "taken"
}
