import type { LucideIcon } from "lucide-react-native"
import CloudOff from "lucide-react-native/icons/cloud-off"
import RotateCw from "lucide-react-native/icons/rotate-cw"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"

import { mergeClassNames } from "@/lib/class-names"
import { describeError } from "@/services/api/api-error"

import { Button } from "./button"
import { Icon } from "./icon"
import { Text } from "./text"

type EmptyStateProps = {
  icon: LucideIcon
  title: string
  message: string
  /** Draws a stack of list rows instead of the icon alone, for a list without records. */
  hasIllustration?: boolean
  /** The action. */
  children?: ReactNode
}

export function EmptyState({
  icon,
  title,
  message,
  hasIllustration = false,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center px-8 py-8">
      {hasIllustration ? (
        <View aria-hidden className="w-full max-w-72 items-center gap-2">
          <IllustrationRow icon={icon} />
          <IllustrationRow icon={icon} isHighlighted />
          <IllustrationRow icon={icon} />
        </View>
      ) : (
        <View className="size-14 items-center justify-center rounded-2xl bg-surface">
          <Icon icon={icon} size={26} color="muted-foreground" />
        </View>
      )}
      <Text role="heading" variant="headline" className="mt-6 text-center">
        {title}
      </Text>
      <Text variant="muted" className="mt-2 mb-6 max-w-72 text-center">
        {message}
      </Text>
      {children}
    </View>
  )
}

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown
  onRetry: () => void
}): ReactElement {
  return (
    <EmptyState icon={TriangleAlert} title="That didn’t load" message={describeError(error)}>
      <Button label="Retry" icon={RotateCw} variant="secondary" onPress={onRetry} />
    </EmptyState>
  )
}

export function OfflineState(): ReactElement {
  return (
    <EmptyState
      icon={CloudOff}
      title="Needs a connection"
      message="This isn’t saved on your phone. It will load when you’re back online."
    />
  )
}

function IllustrationRow({
  icon,
  isHighlighted = false,
}: {
  icon: LucideIcon
  isHighlighted?: boolean
}): ReactElement {
  return (
    <View
      className={mergeClassNames(
        "flex-row items-center gap-3 rounded-xl border border-border bg-background p-2.5",
        isHighlighted ? "w-full shadow-md" : "w-[88%] opacity-50",
      )}
    >
      <View className="size-8 items-center justify-center rounded-md bg-surface-raised">
        <Icon icon={icon} size={16} color={isHighlighted ? "accent" : "muted-foreground"} />
      </View>
      <View className="flex-1 gap-1.5">
        <View className="h-2 w-1/2 rounded-full bg-surface-raised" />
        <View className="h-2 w-3/4 rounded-full bg-surface" />
      </View>
    </View>
  )
}
