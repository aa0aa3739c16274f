import { type ReactElement, type ReactNode, useRef } from "react"
import { Dimensions, type LayoutChangeEvent, Pressable, ScrollView, View } from "react-native"

import { useServices } from "@/hooks/use-services"
import { mergeClassNames } from "@/lib/class-names"

import { Text } from "./text"

// The space kept after a selected chip that starts beyond the screen's edge.
const REVEAL_MARGIN = 48

export type Option<Value> = { value: Value; label: string }

export type SelectorProps<Value> = {
  options: readonly Option<Value>[]
  value: Value
  onChange: (value: Value) => void
}

export function Chip({
  label,
  isSelected,
  onPress,
}: {
  label: string
  isSelected: boolean
  onPress: () => void
}): ReactElement {
  const { haptics } = useServices()
  return (
    <Pressable
      role="button"
      aria-selected={isSelected}
      className="min-h-11 justify-center active:opacity-70"
      onPress={() => {
        haptics.play("selection")
        onPress()
      }}
    >
      <View
        className={mergeClassNames(
          "min-h-9 min-w-11 items-center justify-center rounded-full px-3.5",
          isSelected ? "bg-primary" : "bg-surface",
        )}
      >
        <Text
          className={mergeClassNames(
            "font-medium text-[14px]",
            isSelected ? "text-primary-foreground" : "text-muted-foreground",
          )}
        >
          {label}
        </Text>
      </View>
    </Pressable>
  )
}

/** A scrolling row of chips that extends over the 16 pt gutters of its parent. */
export function ChipGroup<Value>({
  options,
  value,
  onChange,
  children,
}: SelectorProps<Value> & { children?: ReactNode }): ReactElement {
  const scrollView = useRef<ScrollView>(null)

  function revealChip({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const overflow = layout.x + layout.width + REVEAL_MARGIN - Dimensions.get("window").width
    if (overflow > 0) scrollView.current?.scrollTo({ x: overflow, animated: false })
  }

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4"
      style={{ flexGrow: 0, flexShrink: 0 }}
      contentContainerClassName="gap-2 px-4"
    >
      {options.map((option) => (
        <View key={option.label} onLayout={option.value === value ? revealChip : undefined}>
          <Chip
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        </View>
      ))}
      {children}
    </ScrollView>
  )
}
