import type { IncomingShares } from "@/services/incoming-shares"

export function createFakeIncomingShares(): IncomingShares {
  return {}
}
