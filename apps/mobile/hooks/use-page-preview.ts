// Previews use short-lived signed URLs, which skip the gates and are not counted.
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query"

import type { Schemas } from "@/services/api/types"

import { useApi, useServices } from "./use-services"
import { useToast } from "./use-toast"

/** Opens the saved page with the given id in the in-app browser. */
export function useOpenLivePage(): UseMutationResult<unknown, Error, string> {
  const api = useApi()
  const { browser } = useServices()
  const { showError } = useToast()
  return useMutation({
    mutationFn: async (pageId) => {
      const { url } = await api.post("/api/pages/{page_id}/preview", { path: { page_id: pageId } })
      return browser.openInApp(url)
    },
    onError: (error) => showError(error),
  })
}

/** Requests the URL that shows unsaved `content`, once per mount. */
export function useDraftPreview(
  content: Schemas["PageContent"],
): UseQueryResult<Schemas["PagePreviewResponse"]> {
  const api = useApi()
  return useQuery({
    queryKey: ["page-preview", content],
    queryFn: ({ signal }) => api.post("/api/pages/preview", { body: content, signal }),
    staleTime: Infinity,
    gcTime: 0,
  })
}
