import type { Realtime } from "@/services/realtime"

export function createFakeRealtime(): Realtime {
  return {}
}
