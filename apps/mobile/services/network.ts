import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network"

export type Network = {
  /** Calls `listener` with the current state and on every change. Returns the unsubscriber. */
  subscribe: (listener: (isConnected: boolean) => void) => () => void
}

export const network: Network = {
  subscribe(listener) {
    // `isInternetReachable` is ignored, because a server on the local network works without it.
    const notifyListener = (state: NetworkState) => listener(state.isConnected !== false)
    void getNetworkStateAsync().then(notifyListener)
    const subscription = addNetworkStateListener(notifyListener)
    return () => subscription.remove()
  },
}
