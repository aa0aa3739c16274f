import { Image } from "expo-image"
import FileDown from "lucide-react-native/icons/file-down"
import Printer from "lucide-react-native/icons/printer"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import { type ReactElement, useState } from "react"
import { View } from "react-native"

import { Banner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { ChipGroup } from "@/components/ui/chips"
import { SegmentedControl } from "@/components/ui/segmented-control"
import { Sheet } from "@/components/ui/sheet"
import { Text } from "@/components/ui/text"
import { FieldLabel } from "@/components/ui/text-field"
import { useQrExport } from "@/hooks/use-qr-export"
import { useQrThumbnail } from "@/hooks/use-qr-thumbnail"
import type { RenderPng } from "@/hooks/use-scan-check"
import { useThemeColor } from "@/hooks/use-theme-color"
import { formatCount, formatQuantity } from "@/lib/format"
import type { QrArtwork } from "@/lib/qr/design"
import { layOutSheet, type Paper, type SheetLayout } from "@/lib/qr/print-sheet"
import { getMinPrintCentimetres } from "@/lib/qr/scan-check"

const PAPER_OPTIONS = [
  { value: "A4", label: "A4" },
  { value: "Letter", label: "Letter" },
] as const
const WIDTH_OPTIONS = [2, 3, 5, 8, 12, 16].map((value) => ({ value, label: `${value} cm` }))
const DEFAULT_CENTIMETRES = 5
const PREVIEW_HEIGHT = 170

type PrintSheetProps = {
  name: string
  artwork: QrArtwork
  renderPng: RenderPng
  onClose: () => void
}

/** It is open while it is mounted. */
export function PrintSheet({ name, artwork, renderPng, onClose }: PrintSheetProps): ReactElement {
  const { exportCode, pendingTarget } = useQrExport(renderPng)
  const thumbnailUrl = useQrThumbnail(artwork, renderPng)
  const minCentimetres = getMinPrintCentimetres(artwork)
  const [paper, setPaper] = useState<Paper>("A4")
  const [centimetres, setCentimetres] = useState(
    WIDTH_OPTIONS.find(({ value }) => value >= Math.max(DEFAULT_CENTIMETRES, minCentimetres))!
      .value,
  )
  const layout = layOutSheet(artwork, paper, centimetres * 10)

  function renderButton(target: "pdf" | "printer"): ReactElement {
    return (
      <Button
        {...(target === "pdf"
          ? { label: "Share PDF", icon: FileDown, variant: "secondary" }
          : { label: "Print", icon: Printer })}
        className="flex-1 px-2"
        isLoading={pendingTarget === target}
        disabled={pendingTarget !== null}
        onPress={() => exportCode({ target, name, artwork, layout })}
      />
    )
  }

  return (
    <Sheet title="Print sheet" isOpen onClose={onClose}>
      <View className="items-center gap-2 rounded-2xl bg-surface p-3">
        <PagePreview imageUrl={thumbnailUrl} layout={layout} />
        <Text variant="caption" className="text-center">
          {formatQuantity(layout.positions.length, "code")} on the page. Print at 100%.
        </Text>
      </View>
      <SegmentedControl<Paper> options={PAPER_OPTIONS} value={paper} onChange={setPaper} />
      <View>
        <FieldLabel>Code width</FieldLabel>
        <ChipGroup options={WIDTH_OPTIONS} value={centimetres} onChange={setCentimetres} />
      </View>
      {centimetres < minCentimetres && (
        <Banner
          icon={TriangleAlert}
          message={`This code may not scan below ${formatCount(minCentimetres)} cm.`}
        />
      )}
      <View className="flex-row gap-2">
        {renderButton("pdf")}
        {renderButton("printer")}
      </View>
    </Sheet>
  )
}

type PagePreviewProps = { imageUrl: string | undefined; layout: SheetLayout }

/** A page holds up to 70 copies. They share one image, because each SVG takes its own bitmap. */
function PagePreview({ imageUrl, layout }: PagePreviewProps): ReactElement {
  const { page, image, positions } = layout
  const scale = PREVIEW_HEIGHT / page.height
  const placeholderColor = useThemeColor("border")
  return (
    <View
      aria-hidden
      className="overflow-hidden rounded-sm border border-border bg-white"
      style={{ width: page.width * scale, height: PREVIEW_HEIGHT }}
    >
      {positions.map(({ x, y }, index) => (
        <Image
          key={index}
          source={imageUrl}
          alt=""
          // The image can hold a Wi-Fi password.
          cachePolicy="memory"
          style={{
            position: "absolute",
            left: x * scale,
            top: y * scale,
            width: image.width * scale,
            height: image.height * scale,
            backgroundColor: imageUrl ? undefined : placeholderColor,
          }}
        />
      ))}
    </View>
  )
}
