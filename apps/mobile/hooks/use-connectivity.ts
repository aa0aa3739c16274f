import { focusManager, onlineManager } from "@tanstack/react-query"
import { useEffect } from "react"
import { AppState } from "react-native"
import { create } from "zustand"

import { useApi, useServices } from "./use-services"

const PROBE_INTERVAL_MILLISECONDS = 3000

export const useConnectivityStore = create(() => ({ isConnected: true, isServerReachable: true }))

/** False when the device has no network or the server does not answer. */
export function useIsOnline(): boolean {
  return useConnectivityStore((state) => state.isConnected && state.isServerReachable)
}

/** Tracks connectivity and the foreground state, and reports both to TanStack Query. */
export function useConnectivityMonitor(): void {
  const { network } = useServices()
  const api = useApi()
  const isOnline = useIsOnline()
  const shouldProbe = useConnectivityStore((state) => state.isConnected && !state.isServerReachable)

  useEffect(
    () =>
      network.subscribe((isConnected) =>
        useConnectivityStore.setState({ isConnected, isServerReachable: true }),
      ),
    [network],
  )

  useEffect(() => onlineManager.setOnline(isOnline), [isOnline])

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (status) =>
      focusManager.setFocused(status === "active"),
    )
    return () => subscription.remove()
  }, [])

  useEffect(() => {
    if (!shouldProbe) return undefined
    const timer = setInterval(() => {
      api.get("/api/config", {}).then(
        () => useConnectivityStore.setState({ isServerReachable: true }),
        () => {},
      )
    }, PROBE_INTERVAL_MILLISECONDS)
    return () => clearInterval(timer)
  }, [api, shouldProbe])
}
