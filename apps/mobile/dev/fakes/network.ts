import type { Network } from "@/services/network"

export function createFakeNetwork(): Network & { setConnected: (isConnected: boolean) => void } {
  const listeners = new Set<(isConnected: boolean) => void>()
  let isConnected = true
  return {
    subscribe(listener) {
      listeners.add(listener)
      listener(isConnected)
      return () => listeners.delete(listener)
    },
    setConnected(value) {
      isConnected = value
      for (const listener of listeners) listener(value)
    },
  }
}
