import { io } from "socket.io-client"

const RECONNECT_DELAY_MILLISECONDS = 10_000

export type RealtimeListener = {
  /** Receives the all-time visit count of each target that changed, by target id. */
  onVisitCounts: (countsByTargetId: Record<string, number>) => void
  /** Counts may have been missed, or the token may have been revoked. */
  onRefetch: () => void
}

export type Realtime = {
  /** Stays connected until the returned function is called. */
  connect: (
    url: string,
    getToken: () => string | undefined,
    listener: RealtimeListener,
  ) => () => void
}

export const realtime: Realtime = {
  connect(url, getToken, { onVisitCounts, onRefetch }) {
    const socket = io(url, {
      auth: (sendAuth) => sendAuth({ token: getToken() }),
      transports: ["websocket"],
      forceNew: true,
    })
    socket.on("connect", onRefetch)
    socket.on("refetch", onRefetch)
    socket.on("visit_counts", onVisitCounts)
    socket.on("disconnect", (reason) => reason === "io server disconnect" && onRefetch())
    // Socket.IO reconnects after a network failure, but not after the server refused it.
    const timer = setInterval(() => socket.active || socket.connect(), RECONNECT_DELAY_MILLISECONDS)
    return () => {
      clearInterval(timer)
      socket.disconnect()
    }
  },
}
