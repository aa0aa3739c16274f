import Star from "lucide-react-native/icons/star"
import type { ReactElement } from "react"
import { Pressable } from "react-native"

import { useServices } from "@/hooks/use-services"
import { useThemeColor } from "@/hooks/use-theme-color"
import { useFavoriteTools } from "@/hooks/use-tool-shortcuts"
import type { ToolId } from "@/lib/tools/registry"

export function FavoriteButton({ toolId }: { toolId: ToolId }): ReactElement {
  const { haptics } = useServices()
  const { tools, toggleFavorite } = useFavoriteTools()
  const isFavorite = tools.some((tool) => tool.id === toolId)
  const color = useThemeColor(isFavorite ? "accent" : "foreground")
  return (
    <Pressable
      role="button"
      aria-label={isFavorite ? "Remove from favourites" : "Add to favourites"}
      className="size-11 items-center justify-center active:opacity-50"
      onPress={() => {
        haptics.play("selection")
        toggleFavorite(toolId)
      }}
    >
      <Star
        aria-hidden
        size={22}
        strokeWidth={1.9}
        color={color}
        fill={isFavorite ? color : "none"}
      />
    </Pressable>
  )
}
