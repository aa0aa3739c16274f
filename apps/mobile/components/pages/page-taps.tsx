import MousePointerClick from "lucide-react-native/icons/mouse-pointer-click"
import type { ReactElement } from "react"
import { View } from "react-native"

import { Icon } from "@/components/ui/icon"
import { Section } from "@/components/ui/list"
import { Text } from "@/components/ui/text"
import { usePage, useTapTargets } from "@/hooks/use-pages"
import { formatCount, formatQuantity } from "@/lib/format"
import { sumTaps } from "@/lib/pages/taps"

import { SocialIcon } from "./social-icon"

/** Ranks a page's buttons and social icons by their all-time taps. */
export function PageTaps({ pageId }: { pageId: string }): ReactElement | null {
  const targets = [...useTapTargets(usePage(pageId).data)].sort(
    (first, second) => second.tapCount - first.tapCount,
  )
  if (targets.length === 0) return null
  const maxTapCount = Math.max(1, targets[0]!.tapCount)
  return (
    <Section title={formatQuantity(sumTaps(targets), "tap")}>
      <View className="gap-1">
        {targets.map(({ label, network, tapCount }, index) => (
          <View
            key={index}
            accessible
            aria-label={`${label}: ${formatQuantity(tapCount, "tap")}`}
            className="min-h-10 flex-row items-center gap-2.5 overflow-hidden rounded-lg bg-surface px-3"
          >
            <View className="absolute inset-0">
              <View
                className="h-full rounded-lg bg-accent/15"
                style={{ width: `${(100 * tapCount) / maxTapCount}%` }}
              />
            </View>
            {network ? <SocialIcon network={network} /> : <Icon icon={MousePointerClick} />}
            <Text numberOfLines={1} className="flex-1">
              {label}
            </Text>
            <Text className="font-semibold tabular-nums">{formatCount(tapCount)}</Text>
          </View>
        ))}
      </View>
    </Section>
  )
}
