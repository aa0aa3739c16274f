import { isToday } from "date-fns/isToday"
import type { LucideIcon } from "lucide-react-native"
import CloudOff from "lucide-react-native/icons/cloud-off"
import type { ReactElement } from "react"
import { View } from "react-native"

import { useIsOnline } from "@/hooks/use-connectivity"
import { mergeClassNames } from "@/lib/class-names"
import { formatDay, formatTime } from "@/lib/format"

import { Icon } from "./icon"
import { Text } from "./text"

const TONES = {
  warning: { container: "bg-warning/10", text: "text-warning" },
  destructive: { container: "bg-destructive/10", text: "text-destructive" },
  accent: { container: "bg-accent/10", text: "text-accent" },
}

type BannerProps = {
  icon: LucideIcon
  message: string
  tone?: keyof typeof TONES
  className?: string
}

export function Banner({ icon, message, tone = "warning", className }: BannerProps): ReactElement {
  return (
    <View
      role="alert"
      className={mergeClassNames(
        "flex-row items-center gap-2 rounded-lg px-3 py-2.5",
        TONES[tone].container,
        className,
      )}
    >
      <Icon icon={icon} size={16} color={tone} />
      <Text className={mergeClassNames("flex-1 font-medium text-sm", TONES[tone].text)}>
        {message}
      </Text>
    </View>
  )
}

/** Marks cached data while offline. `updatedAt` is the query's `dataUpdatedAt`. */
export function OfflineBanner({ updatedAt }: { updatedAt: number }): ReactElement | null {
  if (useIsOnline()) return null
  const date = new Date(updatedAt)
  const savedTime = isToday(date) ? `at ${formatTime(date)}` : `on ${formatDay(date)}`
  return (
    <Banner
      icon={CloudOff}
      message={`Offline. Showing what was saved ${savedTime}.`}
      className="mx-4 mb-2"
    />
  )
}
