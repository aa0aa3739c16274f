import Plus from "lucide-react-native/icons/plus"
import { type ReactElement, type ReactNode, useCallback } from "react"
import { View } from "react-native"
import Animated, { useAnimatedRef } from "react-native-reanimated"
import Sortable from "react-native-sortables"

import { Button } from "@/components/ui/button"
import { Text } from "@/components/ui/text"
import type { BlockList } from "@/hooks/use-block-list"
import { useServices } from "@/hooks/use-services"
import type { BlockValues } from "@/lib/pages/block-schema"
import { MAX_BLOCK_COUNT } from "@/lib/pages/page-form"
import { sumTaps, type TapTarget } from "@/lib/pages/taps"

import { BlockRow } from "./block-row"

type BlocksTabProps = {
  blockList: BlockList
  tapTargets: TapTarget[]
  header: ReactNode
  onAdd: () => void
  onEdit: (blockId: string) => void
}

export function BlocksTab({
  blockList: { blocks, moveBlock, deleteBlock },
  tapTargets,
  header,
  onAdd,
  onEdit,
}: BlocksTabProps): ReactElement {
  const { haptics } = useServices()
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>()
  const isFull = blocks.length >= MAX_BLOCK_COUNT

  // A stable function keeps the rows from rendering when a sheet opens.
  const renderRow = useCallback(
    ({ item, index }: { item: BlockValues; index: number }) => {
      const targets = tapTargets.filter((target) => target.blockId === item.id)
      return (
        <BlockRow
          block={item}
          tapCount={targets.length > 0 ? sumTaps(targets) : undefined}
          onPress={() => onEdit(item.id)}
          onMoveUp={index > 0 ? () => moveBlock(index, index - 1) : undefined}
          onMoveDown={index < blocks.length - 1 ? () => moveBlock(index, index + 1) : undefined}
          onDelete={() => deleteBlock(index)}
        />
      )
    },
    [tapTargets, blocks.length, onEdit, moveBlock, deleteBlock],
  )

  return (
    <Animated.ScrollView ref={scrollViewRef} style={{ flex: 1 }}>
      <View className="gap-2 px-4 pb-4">
        {header}
        {blocks.length === 0 ? (
          <Text variant="muted" className="px-6 py-6 text-center">
            Blocks are what visitors see under your title: buttons, text, images and more.
          </Text>
        ) : (
          <Sortable.Grid
            data={blocks}
            rowGap={8}
            customHandle
            scrollableRef={scrollViewRef}
            dragActivationDelay={0}
            overDrag="vertical"
            enableActiveItemSnap={false}
            activeItemScale={1.03}
            inactiveItemOpacity={0.7}
            onDragStart={() => haptics.play("selection")}
            onOrderChange={() => haptics.play("selection")}
            onDragEnd={({ fromIndex, toIndex }) => {
              if (fromIndex !== toIndex) moveBlock(fromIndex, toIndex)
            }}
            renderItem={renderRow}
          />
        )}
        <Button
          label={isFull ? `A page holds up to ${MAX_BLOCK_COUNT} blocks` : "Add a block"}
          icon={isFull ? undefined : Plus}
          variant="secondary"
          className="mt-1 border border-dashed border-muted-foreground bg-background"
          disabled={isFull}
          onPress={onAdd}
        />
      </View>
    </Animated.ScrollView>
  )
}
