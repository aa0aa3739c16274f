import { parseISO } from "date-fns/parseISO"
import { type ReactElement, useState } from "react"
import { View } from "react-native"
import { LineChart } from "react-native-chart-kit/v2"

import { useThemeColor } from "@/hooks/use-theme-color"
import { formatDay } from "@/lib/format"
import type { Schemas } from "@/services/api/types"

export function DailyChart({
  dailyCounts,
  height,
}: {
  dailyCounts: Schemas["DailyCount"][]
  height: number
}): ReactElement {
  const [width, setWidth] = useState(0)
  const theme = {
    background: "transparent",
    plotBackground: "transparent",
    grid: useThemeColor("border"),
    mutedText: useThemeColor("muted-foreground"),
    series: [useThemeColor("accent")],
    typography: { fontFamily: "Inter-Regular" },
  }
  const data = dailyCounts.map((day) => ({
    day: formatDay(parseISO(day.date)),
    count: day.visit_count,
  }))
  return (
    <View style={{ height }} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {width > 0 && (
        <LineChart
          data={data}
          xKey="day"
          yKey="count"
          width={width}
          height={height}
          theme={theme}
          area
          showDots={false}
        />
      )}
    </View>
  )
}
