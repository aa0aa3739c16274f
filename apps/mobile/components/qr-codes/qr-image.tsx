import { Image, type ImageProps } from "expo-image"
import { type ReactElement, useMemo } from "react"
import { View } from "react-native"
import QrCodeSvg from "react-native-qrcode-svg"

import { Text } from "@/components/ui/text"
import { getReadableTextColor } from "@/lib/color"
import {
  addQuietZone,
  DEFAULT_GRADIENT_ANGLE,
  getGradientDirection,
  getLogoLayout,
  getModuleCount,
  type QrArtwork,
  QUIET_ZONE_MODULE_COUNT,
} from "@/lib/qr/design"
import { getFrameLayout } from "@/lib/qr/frame"

// Multiples of the code's width.
const FRAME_RADIUS = 0.09
const MAX_CAPTION_FONT_SIZE = 0.08
// The caption's font size is at most this, divided by its character count.
const CAPTION_WIDTH = 1.45
// A multiple of the font size.
const CAPTION_LINE_HEIGHT = 1.3

const CENTERED = { alignItems: "center", justifyContent: "center" } as const

type QrImageProps = {
  /** Its text must fit in a code: see `getExcessByteCount`. */
  artwork: QrArtwork
  /** The width of the code with its quiet zone. A frame adds to it. */
  size: number
  logoEvents?: Pick<ImageProps, "onDisplay" | "onError">
}

/** A code as it is exported: with its logo, frame and caption. */
export function QrImage({ artwork, size, logoEvents }: QrImageProps): ReactElement {
  const { frame, fg, bg } = artwork
  const symbol = <QrSymbol artwork={artwork} size={size} logoEvents={logoEvents} />
  if (frame === "none") return symbol

  const layout = getFrameLayout(artwork)
  const caption = layout.captionHeight > 0 && <Caption artwork={artwork} size={size} />
  return (
    <View
      style={{
        width: size * layout.width,
        padding: size * layout.border,
        borderRadius: size * FRAME_RADIUS,
        backgroundColor: fg,
      }}
    >
      {frame === "header" && caption}
      <View
        style={{
          alignItems: "center",
          paddingVertical: size * layout.padding,
          borderRadius: size * (FRAME_RADIUS - layout.border),
          backgroundColor: bg,
        }}
      >
        {symbol}
        {frame === "outline" && caption}
      </View>
      {frame === "footer" && caption}
    </View>
  )
}

export function QrSymbol({ artwork, size, logoEvents }: QrImageProps): ReactElement {
  const { text, ecc, fg, fg2, gradient_angle, bg, logo_url } = artwork
  const moduleCount = useMemo(() => getModuleCount(text, ecc), [text, ecc])
  const moduleSize = size / addQuietZone(moduleCount)
  const { logoWidth, backdropWidth } = getLogoLayout(moduleCount)
  return (
    <View style={{ ...CENTERED, width: size, height: size }}>
      <QrCodeSvg
        value={text}
        ecl={ecc}
        size={size}
        // In the library's units, the modules alone span `size`.
        quietZone={(QUIET_ZONE_MODULE_COUNT * size) / moduleCount}
        color={fg}
        backgroundColor={bg}
        enableLinearGradient={fg2 !== null}
        linearGradient={[fg, fg2 ?? fg]}
        gradientDirection={getGradientDirection(gradient_angle ?? DEFAULT_GRADIENT_ANGLE)}
      />
      {/* The library's own logo has no load event to wait for, and no disk cache for offline use. */}
      {logo_url && (
        <View
          style={{
            ...CENTERED,
            position: "absolute",
            width: backdropWidth * moduleSize,
            height: backdropWidth * moduleSize,
            backgroundColor: bg,
          }}
        >
          <Image
            source={logo_url}
            recyclingKey={logo_url}
            alt=""
            contentFit="contain"
            loading="eager"
            style={{
              width: logoWidth * moduleSize,
              height: logoWidth * moduleSize,
              borderRadius: (logoWidth * moduleSize) / 6,
            }}
            {...logoEvents}
          />
        </View>
      )}
    </View>
  )
}

function Caption({ artwork, size }: QrImageProps): ReactElement {
  const { frame, fg } = artwork
  const caption = artwork.caption.trim()
  const layout = getFrameLayout(artwork)
  const fontSize = size * Math.min(MAX_CAPTION_FONT_SIZE, CAPTION_WIDTH / caption.length)
  // The frame's border on the outer side is part of the band that the text is centred in.
  const borderSide = frame === "footer" ? "paddingTop" : "paddingBottom"
  return (
    <View
      className="justify-center self-stretch"
      style={{ height: size * layout.captionHeight, [borderSide]: size * layout.border }}
    >
      <Text
        allowFontScaling={false}
        adjustsFontSizeToFit
        numberOfLines={1}
        className="text-center font-semibold"
        style={{
          fontSize,
          // A line as high as the band can exceed it by rounding, which shrinks the text to nothing.
          lineHeight: fontSize * CAPTION_LINE_HEIGHT,
          color: frame === "outline" ? fg : getReadableTextColor(fg),
        }}
      >
        {caption}
      </Text>
    </View>
  )
}
