import type { ReactElement } from "react"
import { View } from "react-native"

import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton"

export function HomeSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <View className="px-4">
        <Skeleton className="mt-0.5 h-3.5 w-40" />
        <Skeleton className="mt-2 h-9 w-28" />
        <Skeleton className="mt-3 h-24 rounded-2xl" />
        <View className="mt-4 flex-row flex-wrap gap-2.5">
          {Array.from({ length: 4 }, (_, index) => (
            <Skeleton key={index} className="h-17 grow basis-2/5 rounded-2xl" />
          ))}
        </View>
        <Skeleton className="mt-7 h-5 w-32" />
        <Skeleton className="mt-5 h-12 rounded-lg" />
      </View>
    </SkeletonGroup>
  )
}
