import { type ReactElement, useState } from "react"
import { View } from "react-native"
import { LineChart } from "react-native-chart-kit/v2"

import { useThemeColor } from "@/hooks/use-theme-color"
import { describeDailyCounts, getAxisMaximum, type VisitNoun } from "@/lib/analytics/trend"
import { formatCount } from "@/lib/format"
import type { Schemas } from "@/services/api/types"

// Cancels the chart's own padding, so that the line spans the content's width.
const CHART_MARGINS = { marginLeft: -10, marginRight: -14 }
// Leaves room for a label above the top grid line.
const GRID_HEADROOM = 1.12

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
  const axisMaximum = getAxisMaximum(maxCount)
  const todayIndex = dailyCounts.length - 1
  // Today is not over, so the solid line stops at yesterday and uncovers the dashed one.
  const points = dailyCounts.map(({ date, visit_count }, index) => ({
    date,
    count: visit_count,
    finalCount: index === todayIndex ? null : visit_count,
  }))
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
      style={{ height, ...CHART_MARGINS }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <View aria-hidden style={{ pointerEvents: onSelect ? "auto" : "none" }}>
        {width > 0 && (
          <LineChart
            data={points}
            xKey="date"
            series={[
              { yKey: "count", color: accent, strokeWidth: 2, strokeDasharray: [2, 5], area: true },
              { yKey: "finalCount", color: accent, strokeWidth: 2 },
            ]}
            legend={false}
            width={width}
            height={height}
            theme={{
              background: "transparent",
              plotBackground: "transparent",
              typography: { fontFamily: "Inter-Regular" },
            }}
            areaFill={{ fromOpacity: 0.24, toOpacity: 0 }}
            showDots={false}
            activeDot={{ radius: 5, fill: accent, stroke: background, strokeWidth: 2 }}
            selectedIndex={selectedIndex ?? todayIndex}
            crosshair={selectedIndex !== null && { color: mutedText }}
            interaction={
              onSelect && {
                mode: "scrub",
                onSelect: ({ index }) => onSelect(index),
                onGestureEnd: () => onSelect(null),
              }
            }
            yDomain={[0, hasGrid ? axisMaximum * GRID_HEADROOM : maxCount]}
            referenceLines={gridLines}
            formatYLabel={() => ""}
            labelStrategy="hide"
          />
        )}
      </View>
    </View>
  )
}
