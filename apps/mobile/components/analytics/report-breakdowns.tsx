import { type ReactElement, useState } from "react"
import { View } from "react-native"

import { ChipGroup } from "@/components/ui/chips"
import { listBreakdowns } from "@/lib/analytics/breakdowns"
import type { Schemas } from "@/services/api/types"

import { BreakdownTable } from "./breakdown-table"

export function ReportBreakdowns({
  report,
}: {
  report: Schemas["AnalyticsResponse"]
}): ReactElement {
  const [selectedIndex, setSelectedIndex] = useState(0)
  const breakdowns = listBreakdowns(report)
  return (
    <View className="gap-2">
      <ChipGroup
        options={breakdowns.map(({ name }, index) => ({ label: name, value: index }))}
        value={selectedIndex}
        onChange={setSelectedIndex}
      />
      <BreakdownTable key={selectedIndex} rows={breakdowns[selectedIndex]!.rows} />
    </View>
  )
}
