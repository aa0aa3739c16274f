import type { ReactElement } from "react"

import type { WebViewProps } from "@/services/web-view"

/** A frame cannot report a pressed link, so `onLinkPress` is never called. */
export function BrowserWebView({ label, html, url }: WebViewProps): ReactElement {
  return (
    <iframe
      title={label}
      src={url}
      srcDoc={html}
      sandbox={url === undefined ? "" : undefined}
      style={{ flex: 1, width: "100%", border: 0, background: "white" }}
    />
  )
}
