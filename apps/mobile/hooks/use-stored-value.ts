import { useQuery, useQueryClient } from "@tanstack/react-query"

import { queryKeys } from "./query-keys"
import { useServices } from "./use-services"

/** Values under "user:" are removed at sign-out; values under "device:" are kept. */
type StorageKey = `user:${string}` | `device:${string}`

type StoredValue<Value> = {
  /** Null when nothing readable is stored, and undefined while it is being read. */
  value: Value | null | undefined
  /** Null removes the value. */
  setValue: (value: Value | null) => Promise<void>
}

/** A JSON value in the device's storage, shared by every component that names `key`. */
export function useStoredValue<Value>(key: StorageKey): StoredValue<Value> {
  const { storage } = useServices()
  const queryClient = useQueryClient()
  const queryKey = [...queryKeys.storedValues, key]
  const { data, isError } = useQuery<Value | null>({
    queryKey,
    queryFn: async () => JSON.parse((await storage.getItem(key)) ?? "null"),
    networkMode: "always",
    staleTime: Infinity,
  })

  function setValue(value: Value | null): Promise<void> {
    queryClient.setQueryData(queryKey, value)
    return value === null ? storage.removeItem(key) : storage.setItem(key, JSON.stringify(value))
  }

  return { value: isError ? null : data, setValue }
}
