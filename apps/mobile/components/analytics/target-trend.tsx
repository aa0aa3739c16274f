import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"

import { Section } from "@/components/ui/list"
import { useAnalytics } from "@/hooks/use-analytics"
import { formatQuantity } from "@/lib/format"

import { DailyChart } from "./daily-chart"

type TargetTrendProps = {
  target: { id: string; type: "link" | "page"; slug: string }
  visitCount: number
}

/** A detail screen's all-time total, recent trend, and way into Analytics. */
export function TargetTrend({ target, visitCount }: TargetTrendProps): ReactElement {
  const navigation = useNavigation()
  const { data } = useAnalytics(target.id, 30)
  return (
    <Section
      title={formatQuantity(visitCount, target.type === "link" ? "click" : "view")}
      action={{ label: "Analytics", onPress: () => navigation.navigate("Analytics", { target }) }}
    >
      {data && <DailyChart dailyCounts={data.daily_counts} height={140} />}
    </Section>
  )
}
