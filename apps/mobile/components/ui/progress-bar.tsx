import { type ReactElement, useEffect } from "react"
import { View } from "react-native"
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated"

type ProgressBarProps = {
  label: string
  /** From 0 to 1, or null while the amount of work left is unknown. */
  progress: number | null
}

export function ProgressBar({ label, progress }: ProgressBarProps): ReactElement {
  const percentage = progress === null ? undefined : Math.round(progress * 100)
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuenow={percentage}
      className="my-1.5 h-1.5 overflow-hidden rounded-full bg-surface-raised"
    >
      {percentage === undefined ? (
        <SlidingIndicator />
      ) : (
        <View className="h-full rounded-full bg-accent" style={{ width: `${percentage}%` }} />
      )}
    </View>
  )
}

function SlidingIndicator(): ReactElement {
  const offset = useSharedValue(0)
  useEffect(() => offset.set(withRepeat(withTiming(60, { duration: 900 }), -1, true)), [offset])
  const style = useAnimatedStyle(() => ({ left: `${offset.get()}%` }))
  return (
    <Animated.View style={[{ width: "40%", height: "100%" }, style]}>
      <View className="h-full rounded-full bg-accent" />
    </Animated.View>
  )
}
