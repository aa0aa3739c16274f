import type { ReactElement } from "react"
import { ActivityIndicator, StyleSheet } from "react-native"
import { WebView as NativeWebView } from "react-native-webview"

type WebViewContent =
  /** Untrusted markup. Its scripts do not run. */
  | { html: string; url?: never }
  /** A page of the app's own server. */
  | { url: string; html?: never }

export type WebViewProps = WebViewContent & {
  label: string
  /** Receives the URL of a pressed link. The view itself never navigates. */
  onLinkPress?: (url: string) => void
  /** Called when the page at `url` cannot be loaded. */
  onError?: () => void
}

const BLANK_URL = "about:blank"

/** Shows one document, and fills its parent. */
export function WebView({ label, html, url, onLinkPress, onError }: WebViewProps): ReactElement {
  return (
    <NativeWebView
      accessibilityLabel={label}
      // The library's own background and loading view are white, in dark mode too.
      style={{ backgroundColor: "transparent" }}
      renderLoading={() => <ActivityIndicator style={StyleSheet.absoluteFill} />}
      // Otherwise a scroll view around it takes every drag on Android.
      nestedScrollEnabled
      onError={onError}
      source={url === undefined ? { html } : { uri: url }}
      // The library hands any other origin to the system, without asking the handler below.
      originWhitelist={["*"]}
      javaScriptEnabled={url !== undefined}
      startInLoadingState={url !== undefined}
      allowsInlineMediaPlayback
      setSupportMultipleWindows={false}
      onShouldStartLoadWithRequest={(request) => {
        // Android leaves `isTopFrame` undefined.
        if (request.url === (url ?? BLANK_URL) || request.isTopFrame === false) return true
        onLinkPress?.(request.url)
        return false
      }}
    />
  )
}
