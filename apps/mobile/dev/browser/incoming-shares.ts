import type { IncomingShares } from "@/services/incoming-shares"

export const browserIncomingShares: IncomingShares = {}
