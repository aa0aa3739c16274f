import type { IncomingShares } from "@/services/incoming-shares"

export function createFakeIncomingShares(): IncomingShares & { share: (text: string) => void } {
  let pendingText: string | null = null
  let currentListener: ((text: string) => void) | null = null
  return {
    subscribe(listener) {
      currentListener = listener
      if (pendingText !== null) listener(pendingText)
      pendingText = null
      return () => (currentListener = null)
    },
    share(text) {
      if (currentListener) currentListener(text)
      else pendingText = text
    },
  }
}
