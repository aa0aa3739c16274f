import type { ReactElement } from "react"
import { View } from "react-native"

import { mergeClassNames } from "@/lib/class-names"

import { Text } from "./text"

const TONES = {
  success: { container: "bg-success/10", text: "text-success" },
  warning: { container: "bg-warning/10", text: "text-warning" },
  destructive: { container: "bg-destructive/10", text: "text-destructive" },
  accent: { container: "bg-accent/10", text: "text-accent" },
  muted: { container: "bg-surface-raised", text: "text-muted-foreground" },
}

export type BadgeTone = keyof typeof TONES

export function Badge({
  label,
  tone,
  className,
}: {
  label: string
  tone: BadgeTone
  className?: string
}): ReactElement {
  return (
    <View className={mergeClassNames("rounded-full px-2 py-0.5", TONES[tone].container, className)}>
      <Text className={mergeClassNames("font-medium text-xs tabular-nums", TONES[tone].text)}>
        {label}
      </Text>
    </View>
  )
}
