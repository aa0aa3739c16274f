export type WebViewProps = object

export function WebView(): null {
  return null
}
