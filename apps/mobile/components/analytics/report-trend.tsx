import { parseISO } from "date-fns/parseISO"
import { type ReactElement, useState } from "react"
import { View } from "react-native"

import { Text } from "@/components/ui/text"
import { useServices } from "@/hooks/use-services"
import { formatWeekday, type VisitNoun } from "@/lib/analytics/trend"
import { formatDay } from "@/lib/format"
import type { Schemas } from "@/services/api/types"

import { DailyChart } from "./daily-chart"
import { TrendFigure } from "./trend-figure"

function describeSubject(target: Schemas["AnalyticsTarget"] | null): {
  label: string
  noun: VisitNoun
} {
  if (!target) return { label: "Visits to all links and pages", noun: "visit" }
  return target.target_type === "link"
    ? { label: `Clicks on /${target.slug}`, noun: "click" }
    : { label: `Views of /${target.slug}`, noun: "view" }
}

/** A report's total and chart. While the chart is touched, the total gives way to that day. */
export function ReportTrend({ report }: { report: Schemas["AnalyticsResponse"] }): ReactElement {
  const { haptics } = useServices()
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null)
  const { label, noun } = describeSubject(report.target)
  const days = report.daily_counts
  const selectedDay = selectedIndex === null ? undefined : days[selectedIndex]
  const axisDays = [days[0]!, days[Math.floor(days.length / 2)]!]

  function selectDay(index: number | null): void {
    if (index !== null && index !== selectedIndex) haptics.play("selection")
    setSelectedIndex(index)
  }

  return (
    <View>
      {selectedDay ? (
        <TrendFigure label={formatWeekday(selectedDay.date)} count={selectedDay.visit_count} />
      ) : (
        <TrendFigure
          label={label}
          count={report.total_count}
          previousCount={report.previous_total_count}
          comparison={`vs the ${days.length} days before`}
        />
      )}
      <View className="mt-2">
        <DailyChart
          hasGrid
          dailyCounts={days}
          noun={noun}
          height={184}
          selectedIndex={selectedIndex}
          onSelect={selectDay}
        />
      </View>
      <View aria-hidden className="flex-row justify-between">
        {[...axisDays.map((day) => formatDay(parseISO(day.date))), "Today"].map((text) => (
          <Text key={text} variant="caption" maxFontSizeMultiplier={1.5} className="text-xs">
            {text}
          </Text>
        ))}
      </View>
    </View>
  )
}
