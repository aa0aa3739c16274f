import GripVertical from "lucide-react-native/icons/grip-vertical"
import { type ReactElement, useState } from "react"
import { type AccessibilityActionEvent, Pressable, View } from "react-native"
import Sortable from "react-native-sortables"

import { Badge, type BadgeTone } from "@/components/ui/badge"
import { Icon } from "@/components/ui/icon"
import { IconTile } from "@/components/ui/list"
import { Text } from "@/components/ui/text"
import { formatQuantity } from "@/lib/format"
import type { BlockValues } from "@/lib/pages/block-schema"
import {
  type BlockVisibility,
  describeBlock,
  getBlockProblem,
  getBlockVisibility,
} from "@/lib/pages/blocks"

import { BLOCK_ICONS } from "./block-icons"

const BADGES: Record<Exclude<BlockVisibility, "visible">, { label: string; tone: BadgeTone }> = {
  hidden: { label: "Hidden", tone: "muted" },
  scheduled: { label: "Scheduled", tone: "warning" },
  ended: { label: "Ended", tone: "destructive" },
}

type BlockRowProps = {
  block: BlockValues
  /** Undefined for a block that visitors cannot tap. */
  tapCount: number | undefined
  onPress: () => void
  /** Undefined at the top of the list. */
  onMoveUp?: () => void
  /** Undefined at the bottom of the list. */
  onMoveDown?: () => void
  onDelete: () => void
}

export function BlockRow({
  block,
  tapCount,
  onPress,
  onMoveUp,
  onMoveDown,
  onDelete,
}: BlockRowProps): ReactElement {
  const [mountTime] = useState(() => new Date())
  const { title, subtitle } = describeBlock(block)
  const problem = getBlockProblem(block)
  const visibility = getBlockVisibility(block, mountTime)
  const actions = [
    { name: "moveUp", label: "Move up", perform: onMoveUp },
    { name: "moveDown", label: "Move down", perform: onMoveDown },
    { name: "delete", label: "Delete", perform: onDelete },
  ].filter((action) => action.perform)

  function performAction({ nativeEvent }: AccessibilityActionEvent): void {
    actions.find((action) => action.name === nativeEvent.actionName)?.perform?.()
  }

  return (
    <View testID="block-row" className="flex-row rounded-2xl bg-surface">
      <Sortable.Handle>
        <View aria-hidden testID="drag-handle" className="w-11 grow items-center justify-center">
          <Icon icon={GripVertical} size={18} color="muted-foreground" />
        </View>
      </Sortable.Handle>
      <Pressable
        role="button"
        accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={performAction}
        className="min-h-16 flex-1 flex-row items-center gap-3 py-2.5 pr-3 active:opacity-60"
        onPress={onPress}
      >
        <View className={visibility === "visible" ? undefined : "opacity-40"}>
          <IconTile icon={BLOCK_ICONS[block.type]} />
        </View>
        <View className="flex-1">
          <Text numberOfLines={1} className="font-semibold">
            {title}
          </Text>
          {problem ? (
            <Text variant="caption" numberOfLines={2} className="text-warning">
              {problem}
            </Text>
          ) : subtitle ? (
            <Text variant="caption" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        <View className="items-end gap-0.5">
          {tapCount !== undefined && (
            <Text variant="caption" className="tabular-nums">
              {formatQuantity(tapCount, "tap")}
            </Text>
          )}
          {visibility !== "visible" && <Badge {...BADGES[visibility]} />}
        </View>
      </Pressable>
    </View>
  )
}
