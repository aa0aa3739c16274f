import CircleCheck from "lucide-react-native/icons/circle-check"
import Info from "lucide-react-native/icons/info"
import ScanLine from "lucide-react-native/icons/scan-line"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import { memo, type ReactElement, useDeferredValue } from "react"
import { useWatch } from "react-hook-form"
import { useWindowDimensions, View } from "react-native"

import { Icon } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import { useQrForm } from "@/hooks/use-qr-form"
import { useScanCheck } from "@/hooks/use-scan-check"
import { mergeClassNames } from "@/lib/class-names"
import { formatCount } from "@/lib/format"
import { getExcessByteCount, type QrArtwork, type QrDesign, SAMPLE_TEXT } from "@/lib/qr/design"
import { getDesign, getEncodedText, type QrFormValues } from "@/lib/qr/form"
import { getFrameLayout } from "@/lib/qr/frame"
import { getColorWarning, getMinPrintCentimetres, getScanAdvice } from "@/lib/qr/scan-check"

import { useOffscreenRenderer } from "./offscreen-renderer"
import { QrImage } from "./qr-image"

const MAX_IMAGE_HEIGHT = 240
const IMAGE_SHARE_OF_WINDOW_HEIGHT = 0.28

const TONES = {
  success: { icon: CircleCheck, color: "success", className: "text-success" },
  warning: { icon: TriangleAlert, color: "warning", className: "text-warning" },
  pending: { icon: ScanLine, color: "muted-foreground", className: "" },
  hint: { icon: Info, color: "muted-foreground", className: "" },
} as const

/** The editor's live code. It renders at low priority, so that a keystroke never waits for it. */
export function QrPreview(): ReactElement {
  const { control } = useQrForm()
  const values = useDeferredValue(useWatch({ control })) as QrFormValues
  return <PreviewCard text={getEncodedText(values)} {...getDesign(values)} />
}

const PreviewCard = memo(function PreviewCard({
  text,
  ...design
}: QrDesign & { text: string | null }): ReactElement {
  const windowHeight = useWindowDimensions().height
  const imageHeight = Math.min(MAX_IMAGE_HEIGHT, windowHeight * IMAGE_SHARE_OF_WINDOW_HEIGHT)
  const isTooLong = text !== null && getExcessByteCount(text, design.ecc) > 0
  const isReady = text !== null && !isTooLong
  const artwork = { ...design, text: isReady ? text : SAMPLE_TEXT }
  const colorWarning = getColorWarning(design)

  function renderStatus(): ReactElement {
    if (isTooLong) return <Status tone="warning" message="Too long for a QR code. Shorten it." />
    if (colorWarning) return <Status tone="warning" message={colorWarning} />
    if (!isReady) return <Status tone="hint" message="Fill in the content to see your code" />
    return <ScanCheck artwork={artwork} />
  }

  return (
    <View className="items-center gap-2.5 rounded-2xl bg-surface px-4 pt-4 pb-3">
      <View
        accessible
        role="img"
        aria-label={isReady ? "Your QR code" : "Sample QR code"}
        className={mergeClassNames("overflow-hidden rounded-lg", !isReady && "opacity-25")}
      >
        <QrImage artwork={artwork} size={imageHeight / getFrameLayout(design).height} />
      </View>
      {renderStatus()}
    </View>
  )
})

function ScanCheck({ artwork }: { artwork: QrArtwork }): ReactElement {
  const { renderPng, offscreenViews } = useOffscreenRenderer()
  const status = useScanCheck(artwork, renderPng)

  function getStatusProps(): StatusProps {
    switch (status) {
      case "passed": {
        const size = formatCount(getMinPrintCentimetres(artwork))
        return { tone: "success", message: `Scans well · print ${size} cm or larger` }
      }
      case "failed":
        return { tone: "warning", message: getScanAdvice(artwork) }
      case "unavailable":
        return { tone: "hint", message: "Couldn’t test this code just now" }
      case "deferred":
        return { tone: "pending", message: "Tests the scan when you finish typing" }
      case "running":
        return { tone: "pending", message: "Testing the scan…" }
    }
  }

  return (
    <>
      <Status {...getStatusProps()} />
      {offscreenViews}
    </>
  )
}

type StatusProps = { tone: keyof typeof TONES; message: string }

function Status({ tone, message }: StatusProps): ReactElement {
  const { icon, color, className } = TONES[tone]
  return (
    <View aria-live="polite" className="max-w-full flex-row items-center gap-1.5">
      <View>
        <Icon icon={icon} size={16} color={color} />
      </View>
      <Text variant="caption" className={mergeClassNames("shrink font-medium", className)}>
        {message}
      </Text>
    </View>
  )
}
