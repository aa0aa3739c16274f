import { LinearGradient } from "expo-linear-gradient"
import { type ReactElement, useState } from "react"
import { View } from "react-native"
import { Gesture, GestureDetector } from "react-native-gesture-handler"

const THUMB_SIZE = 28
const ACCESSIBILITY_STEP_COUNT = 20

type GradientSliderProps = {
  label: string
  /** An integer from 0 to `max`. */
  value: number
  max: number
  trackColors: [string, string, ...string[]]
  thumbColor: string
  onChange: (value: number) => void
}

export function GradientSlider({
  label,
  value,
  max,
  trackColors,
  thumbColor,
  onChange,
}: GradientSliderProps): ReactElement {
  const [trackLength, setTrackLength] = useState(1)
  const changeValue = (next: number) => onChange(Math.round(Math.min(max, Math.max(0, next))))
  const moveThumb = ({ x }: { x: number }) =>
    changeValue(((x - THUMB_SIZE / 2) / trackLength) * max)
  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-4, 4]).onUpdate(moveThumb),
    Gesture.Tap().runOnJS(true).onEnd(moveThumb),
  )
  const step = max / ACCESSIBILITY_STEP_COUNT

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={max}
        aria-valuenow={value}
        accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
        onAccessibilityAction={({ nativeEvent }) =>
          changeValue(value + (nativeEvent.actionName === "increment" ? step : -step))
        }
        onLayout={({ nativeEvent }) => setTrackLength(nativeEvent.layout.width - THUMB_SIZE)}
        className="h-11 justify-center"
      >
        <View className="h-5 overflow-hidden rounded-full border border-border">
          <LinearGradient
            colors={trackColors}
            start={[0, 0.5]}
            end={[1, 0.5]}
            style={{ flex: 1 }}
          />
        </View>
        <View
          className="absolute rounded-full border-[3px] border-white shadow-md"
          style={{
            width: THUMB_SIZE,
            height: THUMB_SIZE,
            left: (value / max) * trackLength,
            backgroundColor: thumbColor,
          }}
        />
      </View>
    </GestureDetector>
  )
}
