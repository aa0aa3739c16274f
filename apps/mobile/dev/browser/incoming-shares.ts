import type { IncomingShares } from "@/services/incoming-shares"

/** Delivers the preview's `?shared=<text>` parameter, once. */
export const browserIncomingShares: IncomingShares = {
  subscribe(listener) {
    const url = new URL(location.href)
    const text = url.searchParams.get("shared")
    if (text !== null) {
      url.searchParams.delete("shared")
      history.replaceState(null, "", url)
      listener(text)
    }
    return () => {}
  },
}
