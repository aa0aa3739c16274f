import type { ReactElement } from "react"
import { View } from "react-native"

import { Badge } from "@/components/ui/badge"
import { Text } from "@/components/ui/text"
import { describeChange } from "@/lib/analytics/trend"
import { formatCount } from "@/lib/format"

const CHANGE_TONES = { up: "success", down: "destructive", flat: "muted" } as const

type TrendFigureProps = {
  label: string
  count: number
  /** Adds a badge with the change, unless it is 0. */
  previousCount?: number
  /** Names the previous period after the badge. */
  comparison?: string
}

export function TrendFigure({
  label,
  count,
  previousCount = 0,
  comparison,
}: TrendFigureProps): ReactElement {
  const change = describeChange(count, previousCount)
  return (
    <View accessible>
      <Text variant="caption" numberOfLines={1}>
        {label}
      </Text>
      <View className="flex-row flex-wrap items-center gap-x-3">
        <Text variant="figure" maxFontSizeMultiplier={1.4}>
          {formatCount(count)}
        </Text>
        {change && <Badge label={change.label} tone={CHANGE_TONES[change.direction]} />}
        {change && comparison ? (
          <Text variant="caption" className="grow basis-16">
            {comparison}
          </Text>
        ) : null}
      </View>
    </View>
  )
}
