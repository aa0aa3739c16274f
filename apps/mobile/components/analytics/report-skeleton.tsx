import type { ReactElement } from "react"
import { View } from "react-native"

import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton"

const BAR_WIDTHS = ["w-3/4", "w-1/2", "w-1/3", "w-1/4", "w-1/6"]

export function ReportSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <View className="px-4">
        <Skeleton className="mt-0.5 h-3.5 w-32" />
        <Skeleton className="mt-2 h-9 w-28" />
        <Skeleton className="mt-4 h-48 rounded-2xl" />
        <View className="mt-5 mb-3 flex-row gap-2">
          <Skeleton className="h-9 w-24 rounded-full" />
          <Skeleton className="h-9 w-24 rounded-full" />
          <Skeleton className="h-9 w-20 rounded-full" />
        </View>
        {BAR_WIDTHS.map((width) => (
          <Skeleton key={width} className={`mb-1.5 h-9 ${width}`} />
        ))}
      </View>
    </SkeletonGroup>
  )
}
