import { type ReactElement, useState } from "react"
import { Pressable, View } from "react-native"
import Animated, { useAnimatedStyle, withSpring } from "react-native-reanimated"

import { useServices } from "@/hooks/use-services"
import { mergeClassNames } from "@/lib/class-names"

import type { SelectorProps } from "./chips"
import { SPRING } from "./motion"
import { Text } from "./text"

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
}: SelectorProps<Value>): ReactElement {
  const { haptics } = useServices()
  const [width, setWidth] = useState(0)
  const selectedIndex = options.findIndex((option) => option.value === value)
  const segmentWidth = width / options.length
  const indicatorStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(selectedIndex * segmentWidth, SPRING) }],
  }))

  return (
    <View
      role="tablist"
      className="flex-row rounded-full bg-surface"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Animated.View
        style={[
          { position: "absolute", top: 0, bottom: 0, width: segmentWidth, padding: 4 },
          indicatorStyle,
        ]}
      >
        <View className="flex-1 rounded-full bg-primary" />
      </Animated.View>
      {options.map((option, index) => (
        <Pressable
          key={option.label}
          role="tab"
          aria-selected={index === selectedIndex}
          className="min-h-11 flex-1 items-center justify-center px-1 active:opacity-70"
          onPress={() => {
            haptics.play("selection")
            onChange(option.value)
          }}
        >
          <Text
            numberOfLines={1}
            adjustsFontSizeToFit
            className={mergeClassNames(
              "font-medium text-[14px]",
              index === selectedIndex ? "text-primary-foreground" : "text-muted-foreground",
            )}
          >
            {option.label}
          </Text>
        </Pressable>
      ))}
    </View>
  )
}
