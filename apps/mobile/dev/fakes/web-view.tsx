import type { ReactElement } from "react"
import { Text } from "react-native"

import type { WebViewProps } from "@/services/web-view"

/** Shows the document's source as text. */
export function FakeWebView({ label, html }: WebViewProps): ReactElement {
  return <Text aria-label={label}>{html}</Text>
}
