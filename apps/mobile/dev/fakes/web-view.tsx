import type { ReactElement } from "react"
import { Text } from "react-native"

import type { WebViewProps } from "@/services/web-view"

/** Shows the document's markup or URL as text. */
export function FakeWebView({ label, html, url }: WebViewProps): ReactElement {
  return <Text aria-label={label}>{html ?? url}</Text>
}
