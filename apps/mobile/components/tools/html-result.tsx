import { type ReactElement, useState } from "react"
import { View } from "react-native"

import { SegmentedControl } from "@/components/ui/segmented-control"
import { useServices } from "@/hooks/use-services"
import { useThemeColor } from "@/hooks/use-theme-color"
import { createPreviewDocument } from "@/lib/tools/preview-document"

import { TextResult } from "./text-result"

const VIEW_OPTIONS = [
  { value: "preview", label: "Preview" },
  { value: "source", label: "HTML" },
]

type HtmlResultProps = { html: string; previewHtml: string }

export function HtmlResult({ html, previewHtml }: HtmlResultProps): ReactElement {
  const { WebView } = useServices()
  const [view, setView] = useState("preview")
  const colors = {
    background: useThemeColor("surface"),
    text: useThemeColor("foreground"),
    link: useThemeColor("accent"),
    raised: useThemeColor("surface-raised"),
  }
  return (
    <>
      <SegmentedControl options={VIEW_OPTIONS} value={view} onChange={setView} />
      {view === "preview" ? (
        <View className="h-80 overflow-hidden rounded-2xl bg-surface">
          <WebView label="Rendered Markdown" html={createPreviewDocument(previewHtml, colors)} />
        </View>
      ) : (
        <TextResult text={html} isCode />
      )}
    </>
  )
}
