import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister"
import { QueryClient } from "@tanstack/react-query"
import type { PersistQueryClientOptions } from "@tanstack/react-query-persist-client"
import Constants from "expo-constants"

import { serializeCache } from "@/lib/offline-cache"
import type { ApiError } from "@/services/api/api-error"
import { type ApiClient, createApiClient } from "@/services/api/client"
import type { Services } from "@/services/services"

import { useConnectivityStore } from "./use-connectivity"
import { useSessionStore } from "./use-session"

const STALE_TIME_MILLISECONDS = 15_000

type AppContext = {
  services: Services
  api: ApiClient
  queryClient: QueryClient
  persistOptions: Omit<PersistQueryClientOptions, "queryClient">
}

export function createAppContext(services: Services): AppContext {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { staleTime: STALE_TIME_MILLISECONDS, retry: false },
      // A save fails at once when offline, instead of waiting in a queue.
      mutations: { networkMode: "always" },
    },
  })
  return {
    services,
    queryClient,
    api: createApiClient(services.httpClient, { getToken, onError: handleApiError }),
    persistOptions: {
      persister: createAsyncStoragePersister({
        storage: services.storage,
        key: "user:query-cache",
        serialize: serializeCache,
      }),
      maxAge: Infinity,
      // Another version of the app may expect other fields in the cached data.
      buster: Constants.expoConfig?.version,
      hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
      dehydrateOptions: {
        shouldDehydrateMutation: () => false,
        shouldDehydrateQuery: (query) =>
          query.meta?.isPersisted === true && query.state.data !== undefined,
      },
    },
  }
}

function getToken(): string | null {
  return useSessionStore.getState().session?.token ?? null
}

function handleApiError(error: ApiError, token: string | null): void {
  // A late 401 for an earlier session's token must not end the current session.
  if (error.status === 401 && token === getToken()) useSessionStore.setState({ session: null })
  if (error.code === "unreachable") useConnectivityStore.setState({ isServerReachable: false })
}
