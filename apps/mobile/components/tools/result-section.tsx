import Copy from "lucide-react-native/icons/copy"
import Share from "lucide-react-native/icons/share"
import type { ReactElement } from "react"
import { View } from "react-native"

import { IconButton } from "@/components/ui/button"
import { Section } from "@/components/ui/list"
import { Text } from "@/components/ui/text"
import { useCopyText } from "@/hooks/use-copy-text"
import { useServices } from "@/hooks/use-services"
import { useToast } from "@/hooks/use-toast"
import { formatDateTime } from "@/lib/format"
import { convertToImageFile } from "@/lib/tools/data-url"
import type { ResultBlock, ToolResult } from "@/lib/tools/result"

import { HtmlResult } from "./html-result"
import { ImageResult } from "./image-result"
import { SpeechResult } from "./speech-result"
import { TableResult } from "./table-result"
import { LinkResult, TextResult } from "./text-result"

// Android passes shared text through a transaction buffer of 1 MB, so longer text goes as a file.
const MAX_SHARED_TEXT_LENGTH = 50_000

type ResultSectionProps = {
  result: ToolResult
  /** The time of the run, for a result from the history. */
  savedAt?: string
}

export function ResultSection({ result, savedAt }: ResultSectionProps): ReactElement {
  const { sharing } = useServices()
  const { showError } = useToast()
  const copyText = useCopyText()
  const { text, blocks } = result

  function shareResult(): Promise<void> {
    const image = blocks.find((block) => block.kind === "image")
    if (image) return sharing.shareFile(convertToImageFile(image.dataUrl))
    if (text.length <= MAX_SHARED_TEXT_LENGTH) return sharing.shareText(text)
    return sharing.shareFile({ name: "result.txt", mimeType: "text/plain", contents: text })
  }

  return (
    <Section
      title="Result"
      trailing={
        <View className="-mr-3 flex-row">
          <IconButton label="Copy" icon={Copy} size={20} onPress={() => copyText(text)} />
          <IconButton
            label="Share"
            icon={Share}
            size={20}
            onPress={() => shareResult().catch(showError)}
          />
        </View>
      }
    >
      <View className="gap-3">
        {savedAt && <Text variant="caption">From {formatDateTime(new Date(savedAt))}</Text>}
        {blocks.map((block, index) => (
          <BlockView key={index} block={block} text={text} />
        ))}
      </View>
    </Section>
  )
}

function BlockView({ block, text }: { block: ResultBlock; text: string }): ReactElement {
  switch (block.kind) {
    case "text":
    case "code":
      return <TextResult text={text} isCode={block.kind === "code"} />
    case "link":
      return <LinkResult url={text} />
    case "html":
      return <HtmlResult html={text} previewHtml={block.previewHtml} />
    case "speech":
      return <SpeechResult text={text} voice={block.voice} rate={block.rate} />
    case "table":
      return <TableResult {...block} />
    case "image":
      return <ImageResult {...block} />
    case "color":
      return (
        <View
          accessible
          role="img"
          aria-label={`Swatch of ${block.color}`}
          className="h-28 rounded-2xl border border-border"
          style={{ backgroundColor: block.color }}
        />
      )
    case "note":
      return <Text variant="caption">{block.message}</Text>
  }
}
