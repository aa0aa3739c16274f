import type { ReactElement } from "react"
import { WebView as NativeWebView } from "react-native-webview"

export type WebViewProps = {
  label: string
  html: string
  /** The address that relative URLs in `html` resolve against, with a trailing slash. */
  baseUrl?: string
  /** Set only for trusted `html`. */
  allowsScripts?: boolean
  /** Receives the URL of a pressed link. The view itself never leaves `html`. */
  onLinkPress?: (url: string) => void
}

/** Shows an HTML document, and fills its parent. */
export function WebView({
  label,
  html,
  baseUrl = "about:blank",
  allowsScripts = false,
  onLinkPress,
}: WebViewProps): ReactElement {
  return (
    <NativeWebView
      aria-label={label}
      source={{ html, baseUrl }}
      // The library hands any other origin to the system, without asking the handler below.
      originWhitelist={["*"]}
      javaScriptEnabled={allowsScripts}
      allowsInlineMediaPlayback
      setSupportMultipleWindows={false}
      onShouldStartLoadWithRequest={({ url, isTopFrame }) => {
        // Android leaves `isTopFrame` undefined.
        if (url === baseUrl || isTopFrame === false) return true
        onLinkPress?.(url)
        return false
      }}
    />
  )
}
