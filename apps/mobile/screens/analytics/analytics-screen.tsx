import ChartLine from "lucide-react-native/icons/chart-line"
import Download from "lucide-react-native/icons/download"
import { type ReactElement, useState } from "react"
import { View } from "react-native"

import { ReportBreakdowns } from "@/components/analytics/report-breakdowns"
import { ReportSkeleton } from "@/components/analytics/report-skeleton"
import { ReportTrend } from "@/components/analytics/report-trend"
import { Button, IconButton } from "@/components/ui/button"
import { EmptyState } from "@/components/ui/empty-state"
import { QueryBoundary } from "@/components/ui/query-boundary"
import { Screen, ScreenScrollView } from "@/components/ui/screen"
import { SegmentedControl } from "@/components/ui/segmented-control"
import { type AnalyticsRange, useAnalytics, useAnalyticsExport } from "@/hooks/use-analytics"
import { useIsOnline } from "@/hooks/use-connectivity"
import { useToast } from "@/hooks/use-toast"
import { mergeClassNames } from "@/lib/class-names"
import type { ScreenProps } from "@/navigation/routes"

const RANGE_OPTIONS = ([7, 30, 90] as const).map((value) => ({ value, label: `${value} days` }))

export function AnalyticsScreen({ route }: ScreenProps<"Analytics">): ReactElement {
  const target = route.params?.target
  const isOnline = useIsOnline()
  const { showError } = useToast()
  // Opens on the range of the chart that leads here: a detail screen's, or Home's.
  const [range, setRange] = useState<AnalyticsRange>(target ? 30 : 7)
  const analytics = useAnalytics(target?.id, range)
  const csvExport = useAnalyticsExport(target)

  return (
    <Screen
      title="Analytics"
      leading="back"
      actions={
        <IconButton
          label="Export as CSV"
          icon={Download}
          disabled={!isOnline || csvExport.isPending}
          onPress={() => csvExport.mutate(range, { onError: showError })}
        />
      }
    >
      <View className="px-4 pb-4">
        <SegmentedControl options={RANGE_OPTIONS} value={range} onChange={setRange} />
      </View>
      <QueryBoundary query={analytics} skeleton={<ReportSkeleton />}>
        {(report) => (
          <ScreenScrollView onRefresh={analytics.refetch}>
            <View
              className={mergeClassNames("grow gap-4", analytics.isPlaceholderData && "opacity-50")}
            >
              {report.total_count > 0 || report.blocks.length > 0 ? (
                <>
                  <ReportTrend report={report} />
                  <ReportBreakdowns report={report} />
                </>
              ) : (
                <EmptyState
                  icon={ChartLine}
                  title="No visits in this range"
                  message={`Share ${target ? `/${target.slug}` : "a link or page"}, and see where its visitors come from as they arrive.`}
                >
                  {range < 90 && (
                    <Button label="Show 90 days" variant="secondary" onPress={() => setRange(90)} />
                  )}
                </EmptyState>
              )}
            </View>
          </ScreenScrollView>
        )}
      </QueryBoundary>
    </Screen>
  )
}
