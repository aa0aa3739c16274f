import { Image } from "expo-image"
import type { ReactElement } from "react"

import { useThemeColor } from "@/hooks/use-theme-color"

/** Another company's mark in the text colour. `source` is a required file of simple-icons. */
export function LogoIcon({ source, size }: { source: number; size: number }): ReactElement {
  return (
    <Image
      accessible={false}
      source={source}
      tintColor={useThemeColor("foreground")}
      style={{ width: size, height: size }}
    />
  )
}
