import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { Pressable } from "react-native"

import { DailyChart } from "@/components/analytics/daily-chart"
import { TrendFigure } from "@/components/analytics/trend-figure"
import type { Home } from "@/hooks/use-home"

export function WeekTrend({ home }: { home: Home }): ReactElement {
  const navigation = useNavigation()
  const hasPages = home.page_count > 0
  return (
    <Pressable
      role="button"
      accessibilityHint="Opens Analytics"
      className="active:opacity-70"
      onPress={() => navigation.navigate("Analytics")}
    >
      <TrendFigure
        label={`${hasPages ? "Clicks and views" : "Clicks"} in the last 7 days`}
        count={home.week.total_count}
        previousCount={home.week.previous_total_count}
      />
      <DailyChart
        dailyCounts={home.week.daily_counts}
        noun={hasPages ? "visit" : "click"}
        height={108}
      />
    </Pressable>
  )
}
