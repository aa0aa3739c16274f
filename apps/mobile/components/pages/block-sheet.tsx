import ArrowDown from "lucide-react-native/icons/arrow-down"
import ArrowUp from "lucide-react-native/icons/arrow-up"
import ArrowUpDown from "lucide-react-native/icons/arrow-up-down"
import Trash2 from "lucide-react-native/icons/trash-2"
import { type ReactElement, useState } from "react"
import { View } from "react-native"

import { IconButton } from "@/components/ui/button"
import { ListGroup, ListRow } from "@/components/ui/list"
import { Sheet } from "@/components/ui/sheet"
import type { BlockList } from "@/hooks/use-block-list"
import { useIsUploadingImage } from "@/hooks/use-media"
import type { BlockType } from "@/lib/pages/block-schema"
import { BLOCK_NAMES } from "@/lib/pages/blocks"
import type { PageControl } from "@/lib/pages/page-form"
import type { TapTarget } from "@/lib/pages/taps"

import { BLOCK_FIELDS } from "./block-fields"
import { BlockTypePicker } from "./block-type-picker"
import { BlockVisibilityFields } from "./block-visibility-fields"

type BlockSheetProps = {
  control: PageControl
  blockList: BlockList
  tapTargets: TapTarget[]
  /** Without it, the sheet first asks which type of block to add. */
  blockId?: string
  onClose: () => void
}

/** Adds or edits a block. Closing keeps what was typed, and the row shows what is missing. */
export function BlockSheet({
  control,
  blockList,
  tapTargets,
  blockId,
  onClose,
}: BlockSheetProps): ReactElement {
  const [addedBlockId, setAddedBlockId] = useState<string>()
  // An upload writes to this block's index when it ends, so the block stays put until then.
  const isUploading = useIsUploadingImage()
  const isNew = blockId === undefined
  const index = blockList.blocks.findIndex(({ id }) => id === (blockId ?? addedBlockId))
  const block = blockList.blocks[index]

  function addBlock(type: BlockType): void {
    setAddedBlockId(blockList.addBlock(type))
    if (type === "divider") onClose()
  }

  // One Sheet serves both steps, because iOS cannot present a modal while another one closes.
  if (!block) {
    return (
      <Sheet isOpen title="Add a block" closeLabel="Cancel" onClose={onClose}>
        <BlockTypePicker onPick={addBlock} />
      </Sheet>
    )
  }

  const Fields = BLOCK_FIELDS[block.type]
  return (
    <Sheet
      isOpen
      title={BLOCK_NAMES[block.type]}
      closeLabel={isUploading ? "Uploading…" : "Done"}
      onClose={() => {
        if (isUploading) return
        blockList.finishEditing(index, isNew)
        onClose()
      }}
    >
      <Fields
        // A field array does not follow a change of its name.
        key={index}
        control={control}
        name={`blocks.${index}.data`}
        isNew={isNew && index === blockList.blocks.length - 1}
        tapTargets={tapTargets.filter((target) => target.blockId === block.id)}
      />
      <BlockVisibilityFields control={control} name={`blocks.${index}`} />
      <ListGroup>
        <PositionRow index={index} blockList={blockList} disabled={isUploading} />
        <ListRow
          icon={Trash2}
          label="Delete block"
          isDestructive
          disabled={isUploading}
          trailing={null}
          onPress={() => {
            blockList.deleteBlock(index)
            onClose()
          }}
        />
      </ListGroup>
    </Sheet>
  )
}

type PositionRowProps = { index: number; blockList: BlockList; disabled: boolean }

/** The alternative to dragging. */
function PositionRow({ index, blockList, disabled }: PositionRowProps): ReactElement {
  const blockCount = blockList.blocks.length
  return (
    <ListRow
      icon={ArrowUpDown}
      label={`Position ${index + 1} of ${blockCount}`}
      trailing={
        <View className="-my-1.5 -mr-2 flex-row">
          <IconButton
            label="Move up"
            icon={ArrowUp}
            size={20}
            disabled={disabled || index === 0}
            onPress={() => blockList.moveBlock(index, index - 1)}
          />
          <IconButton
            label="Move down"
            icon={ArrowDown}
            size={20}
            disabled={disabled || index === blockCount - 1}
            onPress={() => blockList.moveBlock(index, index + 1)}
          />
        </View>
      }
    />
  )
}
