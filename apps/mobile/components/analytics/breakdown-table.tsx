import { type ReactElement, useState } from "react"
import { View } from "react-native"

import { Button } from "@/components/ui/button"
import { Text } from "@/components/ui/text"
import type { BreakdownRow } from "@/lib/analytics/breakdowns"
import { formatShare } from "@/lib/analytics/trend"
import { formatCount } from "@/lib/format"

const COLLAPSED_ROW_COUNT = 8

/** Rows with bars in proportion to their counts. */
export function BreakdownTable({ rows }: { rows: BreakdownRow[] }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false)
  const totalCount = rows.reduce((sum, row) => sum + row.count, 0)
  const maxCount = Math.max(...rows.map((row) => row.count))
  const visibleRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT)

  if (totalCount === 0) {
    return (
      <Text variant="muted" className="py-8 text-center">
        None in this range
      </Text>
    )
  }
  return (
    <View className="gap-1.5">
      {visibleRows.map((row, index) => (
        <BarRow key={index} {...row} totalCount={totalCount} maxCount={maxCount} />
      ))}
      {visibleRows.length < rows.length && (
        <Button
          label={`Show ${rows.length - visibleRows.length} more`}
          variant="link"
          size="small"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  )
}

function BarRow({
  label,
  count,
  totalCount,
  maxCount,
}: BreakdownRow & { totalCount: number; maxCount: number }): ReactElement {
  const share = formatShare(count, totalCount)
  return (
    <View
      accessible
      aria-label={`${label}: ${formatCount(count)}, ${share}`}
      className="flex-row items-center gap-3"
    >
      <View className="min-h-9 flex-1 justify-center px-3 py-1.5">
        {count > 0 && (
          <View className="absolute inset-0">
            <View
              className="h-full min-w-1 rounded-[8px] bg-accent/16"
              style={{ width: `${(100 * count) / maxCount}%` }}
            />
          </View>
        )}
        <Text numberOfLines={2}>{label}</Text>
      </View>
      {/* The invisible largest count gives every row the same column width, and so one scale. */}
      <View>
        <Text aria-hidden className="h-0 font-semibold tabular-nums opacity-0">
          {formatCount(maxCount).replace(/\d/g, "0")}
        </Text>
        <Text className="text-right font-semibold tabular-nums">{formatCount(count)}</Text>
      </View>
      <Text variant="caption" className="min-w-10 text-right tabular-nums">
        {share}
      </Text>
    </View>
  )
}
