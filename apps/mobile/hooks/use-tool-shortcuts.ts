import { type Tool, type ToolId, TOOLS } from "@/lib/tools/registry"

import { useStoredValue } from "./use-stored-value"

const MAX_RECENT_COUNT = 6

export function useFavoriteTools(): { tools: Tool[]; toggleFavorite: (toolId: ToolId) => void } {
  const { value, setValue } = useStoredValue<string[]>("user:favorite-tools")
  const toolIds = value ?? []
  return {
    tools: findTools(toolIds),
    toggleFavorite: (toolId) =>
      void setValue(
        toolIds.includes(toolId) ? toolIds.filter((id) => id !== toolId) : [...toolIds, toolId],
      ),
  }
}

export function useRecentTools(): { tools: Tool[]; recordUse: (toolId: ToolId) => void } {
  const { value, setValue } = useStoredValue<string[]>("user:recent-tools")
  const toolIds = value ?? []
  return {
    tools: findTools(toolIds),
    recordUse: (toolId) =>
      void setValue([...new Set([toolId, ...toolIds])].slice(0, MAX_RECENT_COUNT)),
  }
}

/** Skips the ids of tools that an update has removed. */
function findTools(toolIds: string[]): Tool[] {
  return toolIds.flatMap((toolId) => TOOLS.filter(({ id }) => id === toolId))
}
