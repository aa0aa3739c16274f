import type { LucideIcon } from "lucide-react-native"
import type { ReactElement } from "react"

import { type ColorToken, useThemeColor } from "@/hooks/use-theme-color"

type IconProps = { icon: LucideIcon; size?: number; color?: ColorToken }

export function Icon({ icon: Glyph, size = 20, color = "foreground" }: IconProps): ReactElement {
  return <Glyph aria-hidden size={size} color={useThemeColor(color)} strokeWidth={1.9} />
}
