import {
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query"
import { useEffect } from "react"
import { create } from "zustand"

import type { Session } from "@/services/api/types"
import type { Services } from "@/services/services"

import { queryKeys } from "./query-keys"
import { useApi, useServices } from "./use-services"

export const SESSION_STORAGE_KEY = "session"
/** Secure storage cannot list its keys, so each secret has an empty entry under this prefix. */
export const SECRET_INDEX_PREFIX = "user:secret:"
const RENEWAL_INTERVAL_MILLISECONDS = 24 * 60 * 60 * 1000

type SessionState = { session: Session | null; isRestored: boolean }

/** Setting `session` signs in or out; `useSessionLifecycle` stores it and clears the device. */
export const useSessionStore = create<SessionState>(() => ({ session: null, isRestored: false }))

export function useCurrentUser(): Session["user"] | null {
  return useSessionStore((state) => state.session?.user ?? null)
}

export function useIsSignedIn(): boolean {
  return useSessionStore((state) => state.session !== null)
}

/** Restores, stores and renews the session. Returns whether it has been restored. */
export function useSessionLifecycle(): boolean {
  const services = useServices()
  const queryClient = useQueryClient()
  useTokenRenewal()

  useEffect(() => {
    void readStoredSession(services).then((session) =>
      useSessionStore.setState({ session, isRestored: true }),
    )
    return useSessionStore.subscribe(({ session }, previous) => {
      if (session === previous.session || !previous.isRestored) return
      // Also at sign-in: the cache can outlive a token that the keystore lost.
      if (session?.user.id !== previous.session?.user.id) removeUserQueries(queryClient)
      if (session) void services.secureStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session))
      else void clearUserData(services)
    })
  }, [services, queryClient])

  return useSessionStore((state) => state.isRestored)
}

/** Signs this device out, even if the server cannot be reached to revoke the token. */
export function useSignOut(): UseMutationResult<void, Error, void> {
  const api = useApi()
  return useMutation({
    mutationFn: () => api.post("/api/auth/sign-out", {}),
    onSettled: () => useSessionStore.setState({ session: null }),
  })
}

function useTokenRenewal(): void {
  const api = useApi()
  const userId = useCurrentUser()?.id
  useQuery({
    queryKey: ["token-renewal", userId],
    enabled: userId !== undefined,
    staleTime: RENEWAL_INTERVAL_MILLISECONDS,
    queryFn: async ({ signal }) => {
      useSessionStore.setState({ session: await api.post("/api/auth/refresh", { signal }) })
      return true
    },
  })
}

async function readStoredSession({ secureStorage }: Services): Promise<Session | null> {
  // The keystore can fail to decrypt after a device restore; the user then signs in again.
  const value = await secureStorage.getItem(SESSION_STORAGE_KEY).catch(() => null)
  return value ? JSON.parse(value) : null
}

/** Cancels and removes every query but the server's configuration and the device's settings. */
function removeUserQueries(queryClient: QueryClient): void {
  queryClient.getMutationCache().clear()
  queryClient.removeQueries({
    predicate: ({ queryKey: [name, storageKey] }) =>
      name === queryKeys.storedValues[0]
        ? String(storageKey).startsWith("user:")
        : name !== queryKeys.config[0],
  })
}

/** Removes the token, the cached files, and every stored value whose key starts with "user:". */
async function clearUserData(services: Services): Promise<void> {
  const { storage, secureStorage } = services
  await secureStorage.removeItem(SESSION_STORAGE_KEY)
  const userKeys = (await storage.getAllKeys()).filter((key) => key.startsWith("user:"))
  for (const key of userKeys) {
    if (key.startsWith(SECRET_INDEX_PREFIX)) {
      await secureStorage.removeItem(key.slice(SECRET_INDEX_PREFIX.length))
    }
    await storage.removeItem(key)
  }
  await services.clearFileCache()
}
