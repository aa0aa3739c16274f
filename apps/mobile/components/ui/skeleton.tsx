import { type ReactElement, useEffect } from "react"
import { View } from "react-native"
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated"

import { mergeClassNames } from "@/lib/class-names"

/** One grey shape. Size it with `className`, inside a `SkeletonGroup`. */
export function Skeleton({ className }: { className: string }): ReactElement {
  return <View className={mergeClassNames("rounded-md bg-surface-raised", className)} />
}

export function SkeletonGroup({
  children,
}: {
  children: ReactElement | ReactElement[]
}): ReactElement {
  const opacity = useSharedValue(1)
  useEffect(() => opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true)), [opacity])
  const style = useAnimatedStyle(() => ({ opacity: opacity.get() }))
  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={style}>
      {children}
    </Animated.View>
  )
}

export function ListSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      {Array.from({ length: 7 }, (_, index) => (
        <View key={index} className="h-17 flex-row items-center gap-3 px-4">
          <Skeleton className="size-10 rounded-lg" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-3.5 w-3/5" />
            <Skeleton className="h-3 w-4/5" />
          </View>
          <Skeleton className="h-5 w-14 rounded-full" />
        </View>
      ))}
    </SkeletonGroup>
  )
}

export function DetailSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <View className="gap-3 px-4">
        <Skeleton className="h-34 rounded-2xl" />
        <Skeleton className="h-12 rounded-xl" />
        <Skeleton className="mt-4 h-5 w-1/3" />
        <Skeleton className="h-32 rounded-2xl" />
      </View>
    </SkeletonGroup>
  )
}
