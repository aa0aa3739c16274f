import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network"
import { AppState } from "react-native"

export type Network = {
  /** Calls `listener` with the current state and on every change. Returns the unsubscriber. */
  subscribe: (listener: (isConnected: boolean) => void) => () => void
}

export const network: Network = {
  subscribe(listener) {
    // `isInternetReachable` is ignored, because a server on the local network works without it.
    const notifyListener = (state: NetworkState) => listener(state.isConnected !== false)
    void getNetworkStateAsync().then(notifyListener)
    const networkSubscription = addNetworkStateListener(notifyListener)
    // Android can report no network to an app in the background, and sends no event on its return.
    const appStateSubscription = AppState.addEventListener("change", (status) => {
      if (status === "active") void getNetworkStateAsync().then(notifyListener)
    })
    return () => {
      networkSubscription.remove()
      appStateSubscription.remove()
    }
  },
}
