import { clearSharedPayloads, getSharedPayloads } from "expo-sharing"
import { AppState } from "react-native"

export type IncomingShares = {
  /** Calls `listener` once for each share, including a pending one. Returns the unsubscriber. */
  subscribe: (listener: (text: string) => void) => () => void
}

export const incomingShares: IncomingShares = {
  subscribe(listener) {
    function deliverPendingShare(): void {
      const values = readSharedValues()
      if (values.length === 0) return
      clearSharedPayloads()
      listener(values.join("\n"))
    }

    deliverPendingShare()
    const subscription = AppState.addEventListener("change", (status) => {
      if (status === "active") deliverPendingShare()
    })
    return () => subscription.remove()
  },
}

function readSharedValues(): string[] {
  try {
    return getSharedPayloads().map((payload) => payload.value)
  } catch {
    // Expo Go on iOS has no app group for a share extension, so the call throws there.
    return []
  }
}
