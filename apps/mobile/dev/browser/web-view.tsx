import { escapeAttribute } from "entities"
import type { ReactElement } from "react"

import type { WebViewProps } from "@/services/web-view"

/** Links open in a new tab, because a sandboxed frame cannot report a press. */
export function BrowserWebView({
  label,
  html,
  baseUrl = "about:blank",
  allowsScripts = false,
}: WebViewProps): ReactElement {
  const baseElement = `<base href="${escapeAttribute(baseUrl)}" target="_blank">`
  return (
    <iframe
      title={label}
      sandbox={allowsScripts ? "allow-popups allow-scripts" : "allow-popups"}
      srcDoc={`<!doctype html>${baseElement}${html}`}
      style={{ flex: 1, width: "100%", border: 0, background: "white" }}
    />
  )
}
