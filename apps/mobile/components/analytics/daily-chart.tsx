import { type ReactElement, useState } from "react"
import { View } from "react-native"
import { LineChart } from "react-native-chart-kit/v2"

import { useThemeColor } from "@/hooks/use-theme-color"
import { describeDailyCounts, getAxisMaximum, type VisitNoun } from "@/lib/analytics/trend"
import { formatCount } from "@/lib/format"
import type { Schemas } from "@/services/api/types"

// The chart reserves this much on both sides for axis labels, which are drawn inside it here.
const HORIZONTAL_PADDING = 16

type DailyChartProps = {
  dailyCounts: Schemas["DailyCount"][]
  noun: VisitNoun
  height: number
  hasGrid?: boolean
  /** The day under the finger. */
  selectedIndex?: number | null
  /** Makes the chart respond to touch. Receives null when the finger lifts. */
  onSelect?: (index: number | null) => void
}

export function DailyChart({
  dailyCounts,
  noun,
  height,
  hasGrid = false,
  selectedIndex = null,
  onSelect,
}: DailyChartProps): ReactElement {
  const [width, setWidth] = useState(0)
  const accent = useThemeColor("accent")
  const background = useThemeColor("background")
  const border = useThemeColor("border")
  const mutedText = useThemeColor("muted-foreground")
  const maxCount = Math.max(1, ...dailyCounts.map((day) => day.visit_count))
  const axisMaximum = hasGrid ? getAxisMaximum(maxCount) : maxCount
  const gridLines = (hasGrid ? [axisMaximum, axisMaximum / 2] : []).map((y) => ({
    y,
    label: formatCount(y),
    labelPosition: "start" as const,
    labelPlacement: "above" as const,
    labelColor: mutedText,
    labelOffset: 5,
    color: border,
    opacity: 1,
    strokeWidth: 1,
    strokeDasharray: [3, 4],
  }))

  return (
    <View
      accessible
      role="img"
      aria-label={describeDailyCounts(dailyCounts, noun)}
      style={{ height, marginHorizontal: -HORIZONTAL_PADDING }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <View aria-hidden style={{ pointerEvents: onSelect ? "auto" : "none" }}>
        {width > 0 && (
          <LineChart
            data={dailyCounts}
            xKey="date"
            series={[{ yKey: "visit_count", color: accent, strokeWidth: 2 }]}
            width={width}
            height={height}
            theme={{
              background: "transparent",
              plotBackground: "transparent",
              typography: { fontFamily: "Inter-Regular" },
            }}
            area
            areaFill={{ fromOpacity: 0.24, toOpacity: 0 }}
            showDots={false}
            activeDot={{ radius: 5, fill: accent, stroke: background, strokeWidth: 2 }}
            selectedIndex={selectedIndex ?? dailyCounts.length - 1}
            crosshair={selectedIndex !== null && { color: mutedText }}
            interaction={
              onSelect && {
                mode: "scrub",
                onSelect: ({ index }) => onSelect(index),
                onGestureEnd: () => onSelect(null),
              }
            }
            yDomain={[0, axisMaximum]}
            referenceLines={gridLines}
            formatYLabel={() => ""}
            labelStrategy="hide"
          />
        )}
      </View>
    </View>
  )
}
