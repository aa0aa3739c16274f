import { useMemo } from "react"
import { useFieldArray } from "react-hook-form"
import { AccessibilityInfo } from "react-native"

import type { BlockType, BlockValues } from "@/lib/pages/block-schema"
import { createBlock, isBlockBlank } from "@/lib/pages/blocks"
import type { PageForm } from "@/lib/pages/page-form"

import { useCreateId } from "./use-create-id"
import { useToast } from "./use-toast"

export type BlockList = {
  /** Does not follow keystrokes: `finishEditing` brings a block up to date. */
  blocks: BlockValues[]
  /** Returns the id of the new block. */
  addBlock: (type: BlockType) => string
  moveBlock: (fromIndex: number, toIndex: number) => void
  deleteBlock: (index: number) => void
  finishEditing: (index: number, isNew: boolean) => void
}

export function useBlockList({ control, getValues }: PageForm): BlockList {
  const createId = useCreateId()
  const { showSuccess } = useToast()
  // The default `keyName` would overwrite each block's own `id`.
  const { fields, append, insert, move, remove, update } = useFieldArray({
    control,
    name: "blocks",
    keyName: "fieldKey",
  })

  return useMemo(
    () => ({
      blocks: fields,

      addBlock(type) {
        const block = createBlock(createId(), type)
        append(block, { shouldFocus: false })
        return block.id
      },

      moveBlock(fromIndex, toIndex) {
        move(fromIndex, toIndex)
        AccessibilityInfo.announceForAccessibility(`Moved to position ${toIndex + 1}`)
      },

      deleteBlock(index) {
        const block = getValues(`blocks.${index}`)
        remove(index)
        showSuccess("Block deleted", {
          label: "Undo",
          onPress: () => insert(index, block, { shouldFocus: false }),
        })
      },

      finishEditing(index, isNew) {
        const block = getValues(`blocks.${index}`)
        if (isNew && isBlockBlank(block)) remove(index)
        else update(index, block)
      },
    }),
    [fields, append, insert, move, remove, update, getValues, createId, showSuccess],
  )
}
