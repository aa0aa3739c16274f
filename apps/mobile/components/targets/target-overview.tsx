import { useNavigation } from "@react-navigation/native"
import Copy from "lucide-react-native/icons/copy"
import QrCode from "lucide-react-native/icons/qr-code"
import Share from "lucide-react-native/icons/share"
import type { ReactElement } from "react"
import { View } from "react-native"
import QrCodeImage from "react-native-qrcode-svg"

import { Button } from "@/components/ui/button"
import { Text } from "@/components/ui/text"
import { useCopyText } from "@/hooks/use-copy-text"
import { useServices } from "@/hooks/use-services"
import { formatUrl } from "@/lib/format"
import { getScanUrl } from "@/lib/qr/scan-url"

import { StatusBadge, type TargetStatus } from "./status-badge"

type TargetOverviewProps = {
  slug: string
  shortUrl: string
  subtitle: string
  status: TargetStatus
  /** The name for a QR code of this target. */
  name: string
  /** Set for a link, whose QR code is trackable through it. */
  linkId?: string
}

/** The top of a link's or page's detail screen: its address, and the ways to pass it on. */
export function TargetOverview({
  slug,
  shortUrl,
  subtitle,
  status,
  name,
  linkId,
}: TargetOverviewProps): ReactElement {
  const navigation = useNavigation()
  const { sharing } = useServices()
  const copyText = useCopyText()
  return (
    <View className="gap-2.5">
      <View className="flex-row items-center gap-3 rounded-2xl bg-surface p-4">
        <View className="flex-1 items-start">
          <StatusBadge status={status} />
          <Text variant="muted" numberOfLines={1} className="mt-2 max-w-full">
            {formatUrl(shortUrl).slice(0, -slug.length)}
          </Text>
          <Text
            role="heading"
            selectable
            className={slug.length > 12 ? "max-w-full font-bold text-lg" : "font-bold text-2xl"}
          >
            {slug}
          </Text>
          <Text variant="caption" numberOfLines={1} className="mt-1 max-w-full">
            {subtitle}
          </Text>
        </View>
        <View aria-hidden className="rounded-lg bg-white p-2.5">
          <QrCodeImage value={getScanUrl(shortUrl)} size={84} />
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Copy"
          icon={Copy}
          size="small"
          className="min-h-12 grow px-2"
          onPress={() => copyText(shortUrl, "Link copied")}
        />
        <Button
          label="Share"
          icon={Share}
          size="small"
          variant="secondary"
          className="min-h-12 grow px-2"
          onPress={() => sharing.shareText(shortUrl)}
        />
        <Button
          label="QR code"
          icon={QrCode}
          size="small"
          variant="secondary"
          className="min-h-12 grow px-2"
          onPress={() => navigation.navigate("QrEditor", { url: shortUrl, name, linkId })}
        />
      </View>
    </View>
  )
}
