import { useNavigation } from "@react-navigation/native"
import type { ReactElement, ReactNode } from "react"
import { Pressable, View } from "react-native"

import { Button } from "@/components/ui/button"
import { Section } from "@/components/ui/list"
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton"
import { Text } from "@/components/ui/text"
import { useAnalytics } from "@/hooks/use-analytics"
import { useIsOnline } from "@/hooks/use-connectivity"
import { formatQuantity } from "@/lib/format"

import { DailyChart } from "./daily-chart"

const RANGE = 30

type TargetTrendProps = {
  target: { id: string; type: "link" | "page"; slug: string }
  visitCount: number
}

/** A detail screen's all-time total, recent trend, and way into Analytics. */
export function TargetTrend({ target, visitCount }: TargetTrendProps): ReactElement {
  const navigation = useNavigation()
  const isOnline = useIsOnline()
  const { data, error, isFetching, refetch } = useAnalytics(target.id, RANGE)
  const noun = target.type === "link" ? "click" : "view"
  const openAnalytics = () => navigation.navigate("Analytics", { target })

  function renderChart(): ReactElement {
    if (data && data.total_count > 0) {
      return (
        <Pressable role="button" className="active:opacity-70" onPress={openAnalytics}>
          <DailyChart dailyCounts={data.daily_counts} noun={noun} height={96} />
        </Pressable>
      )
    }
    if (visitCount === 0) {
      return <Notice message={`Share your ${target.type}, and its ${noun}s appear here live.`} />
    }
    if (data) return <Notice message={`No ${noun}s in the last ${RANGE} days.`} />
    if (!isOnline) return <Notice message="The chart loads when you’re back online." />
    if (error && !isFetching) {
      return (
        <Notice message="The chart didn’t load.">
          <Button label="Retry" variant="link" size="small" onPress={() => refetch()} />
        </Notice>
      )
    }
    return (
      <SkeletonGroup>
        <Skeleton className="h-24 rounded-2xl" />
      </SkeletonGroup>
    )
  }

  return (
    <Section
      title={formatQuantity(visitCount, noun)}
      action={{ label: "Analytics", onPress: openAnalytics }}
    >
      {renderChart()}
    </Section>
  )
}

function Notice({ message, children }: { message: string; children?: ReactNode }): ReactElement {
  return (
    <View className="min-h-24 items-center justify-center rounded-2xl border border-dashed border-border px-6 py-3">
      <Text variant="caption" className="text-center">
        {message}
      </Text>
      {children}
    </View>
  )
}
