import type { Realtime, RealtimeListener } from "@/services/realtime"

/** A test sends events by calling the open connections in `listeners`. */
export function createFakeRealtime(): Realtime & { listeners: Set<RealtimeListener> } {
  const listeners = new Set<RealtimeListener>()
  return {
    listeners,
    connect: (_url, _getToken, listener) => {
      listeners.add(listener)
      return () => void listeners.delete(listener)
    },
  }
}
