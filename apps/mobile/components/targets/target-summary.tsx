import type { ReactElement, ReactNode } from "react"
import { useWindowDimensions, View } from "react-native"

import { Text } from "@/components/ui/text"
import { mergeClassNames } from "@/lib/class-names"
import { formatCount, formatUrl } from "@/lib/format"

import { StatusBadge, type TargetStatus } from "./status-badge"

const TINTS = [
  { container: "bg-tint-1/12", text: "text-tint-1" },
  { container: "bg-tint-2/12", text: "text-tint-2" },
  { container: "bg-tint-3/12", text: "text-tint-3" },
  { container: "bg-tint-4/12", text: "text-tint-4" },
  { container: "bg-tint-5/12", text: "text-tint-5" },
  { container: "bg-tint-6/12", text: "text-tint-6" },
]
// The approximate width of a character, and of everything in the row beside the address.
const CHARACTER_WIDTH = 8
const SURROUNDING_WIDTH = 170

type TargetSummaryProps = {
  slug: string
  shortUrl: string
  subtitle: string
  visitCount: number
  status: TargetStatus
  /** Shows `subtitle` as a problem. */
  hasProblem?: boolean
  /** Replaces the monogram. */
  leading?: ReactNode
}

/** The content of a link's or page's list row. */
export function TargetSummary({
  slug,
  shortUrl,
  subtitle,
  visitCount,
  status,
  hasProblem = false,
  leading,
}: TargetSummaryProps): ReactElement {
  const { width, fontScale } = useWindowDimensions()
  const address = formatUrl(shortUrl)
  // The slug identifies the row, so the domain is dropped before the slug is cut.
  const isDomainShown = address.length * CHARACTER_WIDTH * fontScale < width - SURROUNDING_WIDTH
  return (
    <View className="min-h-17 flex-row items-center gap-3 py-2.5">
      {leading ?? <Monogram text={slug} />}
      <View className="flex-1 gap-0.5">
        <Text variant="muted" numberOfLines={1}>
          {isDomainShown ? address.slice(0, -slug.length) : "/"}
          <Text className="font-semibold">{slug}</Text>
        </Text>
        <Text
          variant="caption"
          numberOfLines={1}
          className={hasProblem ? "text-destructive" : undefined}
        >
          {subtitle}
        </Text>
      </View>
      <View className="items-end gap-0.5">
        <Text className="font-semibold tabular-nums">{formatCount(visitCount)}</Text>
        <StatusBadge status={status} />
      </View>
    </View>
  )
}

function Monogram({ text }: { text: string }): ReactElement {
  const hash = [...text].reduce((sum, character) => (sum * 31 + character.charCodeAt(0)) % 991, 0)
  const tint = TINTS[hash % TINTS.length]!
  return (
    <View
      aria-hidden
      className={mergeClassNames("size-10 items-center justify-center rounded-lg", tint.container)}
    >
      <Text maxFontSizeMultiplier={1.3} className={mergeClassNames("font-semibold", tint.text)}>
        {text.charAt(0).toUpperCase()}
      </Text>
    </View>
  )
}
