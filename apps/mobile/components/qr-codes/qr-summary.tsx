import type { ReactElement } from "react"
import { View } from "react-native"

import { Badge } from "@/components/ui/badge"
import { Icon } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import { useUnredactedQrCode } from "@/hooks/use-wifi-passwords"
import { formatUrl } from "@/lib/format"
import { getExcessByteCount } from "@/lib/qr/design"
import { encodeContent, summarizeContent } from "@/lib/qr/encode"
import type { QrCode } from "@/lib/qr/qr-code"

import { QrSymbol } from "./qr-image"
import { TEMPLATES } from "./templates"

const THUMBNAIL_SIZE = 54

const LINK_BADGES = {
  connected: { label: "Trackable", tone: "accent" },
  renamed: { label: "Link renamed", tone: "warning" },
  deleted: { label: "Broken", tone: "destructive" },
} as const

/** The content of a code's list row. */
export function QrSummary({ qrCode }: { qrCode: QrCode }): ReactElement {
  const { label, icon } = TEMPLATES[qrCode.template]
  const summary = qrCode.link ? formatUrl(qrCode.link.destination_url) : summarizeContent(qrCode)
  return (
    <View className="flex-row items-center gap-3 py-2.5">
      <Thumbnail qrCode={qrCode} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center justify-between gap-2">
          <Text numberOfLines={1} className="shrink font-semibold">
            {qrCode.name}
          </Text>
          {qrCode.link_state && <Badge {...LINK_BADGES[qrCode.link_state]} />}
        </View>
        <View className="flex-row items-center gap-1.5">
          <Icon icon={icon} size={14} color="muted-foreground" />
          <Text variant="caption" numberOfLines={1} className="flex-1">
            {label} · {summary}
          </Text>
        </View>
      </View>
    </View>
  )
}

function Thumbnail({ qrCode }: { qrCode: QrCode }): ReactElement {
  const unredacted = useUnredactedQrCode(qrCode)
  const text = unredacted && encodeContent(unredacted)
  return (
    <View
      aria-hidden
      className="size-14 items-center justify-center overflow-hidden rounded-lg border border-border bg-surface"
    >
      {text && getExcessByteCount(text, qrCode.ecc) === 0 ? (
        <QrSymbol artwork={{ ...qrCode, text }} size={THUMBNAIL_SIZE} />
      ) : (
        <Icon icon={TEMPLATES[qrCode.template].icon} color="muted-foreground" />
      )}
    </View>
  )
}
