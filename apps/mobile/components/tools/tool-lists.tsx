import type { ReactElement } from "react"
import { Pressable, ScrollView, View } from "react-native"

import { Icon } from "@/components/ui/icon"
import { IconTile, ListGroup, ListRow } from "@/components/ui/list"
import { Text } from "@/components/ui/text"
import type { Tool } from "@/lib/tools/registry"

import { TOOL_ICONS } from "./tool-icons"

type ToolListProps = { tools: Tool[]; onOpen: (tool: Tool) => void }

export function ToolRows({ tools, onOpen }: ToolListProps): ReactElement {
  return (
    <ListGroup>
      {tools.map((tool) => (
        <ListRow
          key={tool.id}
          label={tool.name}
          description={tool.description}
          leading={<IconTile icon={TOOL_ICONS[tool.id]} />}
          onPress={() => onOpen(tool)}
        />
      ))}
    </ListGroup>
  )
}

/** A grid of three columns. */
export function ToolTiles({ tools, onOpen }: ToolListProps): ReactElement {
  return (
    <View className="-m-1 flex-row flex-wrap">
      {tools.map((tool) => (
        <View key={tool.id} className="w-[33.33%] p-1">
          <Pressable
            role="button"
            className="min-h-22 grow justify-between gap-3 rounded-2xl bg-surface p-3 active:bg-surface-raised"
            onPress={() => onOpen(tool)}
          >
            <Icon icon={TOOL_ICONS[tool.id]} color="accent" />
            <Text className="font-semibold text-sm">{tool.name}</Text>
          </Pressable>
        </View>
      ))}
    </View>
  )
}

/** One scrolling line that extends over the 16 pt gutters of its parent. */
export function ToolStrip({ tools, onOpen }: ToolListProps): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4"
      contentContainerClassName="gap-2 px-4"
    >
      {tools.map((tool) => (
        <Pressable
          key={tool.id}
          role="button"
          className="min-h-11 flex-row items-center gap-2 rounded-lg bg-surface px-3 active:bg-surface-raised"
          onPress={() => onOpen(tool)}
        >
          <Icon icon={TOOL_ICONS[tool.id]} size={18} color="muted-foreground" />
          <Text className="font-medium text-sm">{tool.name}</Text>
        </Pressable>
      ))}
    </ScrollView>
  )
}
