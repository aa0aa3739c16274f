import Unlink from "lucide-react-native/icons/unlink"
import type { ReactElement } from "react"
import { useWatch } from "react-hook-form"
import { View } from "react-native"

import { Banner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { useQrForm } from "@/hooks/use-qr-form"
import { formatUrl } from "@/lib/format"
import type { QrCode } from "@/lib/qr/qr-code"
import { getScanUrl } from "@/lib/qr/scan-url"

/** Shown while the editor still holds an address that no longer reaches the code's link. */
export function LinkWarning({ qrCode }: { qrCode: QrCode }): ReactElement | null {
  const { control, setValue } = useQrForm()
  const [template, url] = useWatch({ control, name: ["template", "payload.url"] })
  const { link, link_state } = qrCode
  if (template !== "url" || qrCode.template !== "url" || url !== qrCode.payload.url) return null

  if (link_state === "deleted") {
    return (
      <Banner
        icon={Unlink}
        tone="destructive"
        message="This code’s link was deleted, so printed copies no longer reach it. Enter a new address, then print again."
      />
    )
  }
  if (link_state !== "renamed" || !link) return null
  return (
    <View className="gap-2">
      <Banner
        icon={Unlink}
        message={`This code’s link is now ${formatUrl(link.short_url)}, so printed copies no longer reach it. Give the link its old name back, or update the code and print again.`}
      />
      <Button
        label="Update the code"
        variant="secondary"
        size="small"
        onPress={() => setValue("payload.url", getScanUrl(link.short_url), { shouldDirty: true })}
      />
    </View>
  )
}
