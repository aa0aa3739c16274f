import { Image } from "expo-image"
import type { ReactElement } from "react"

export function BrandMark({ size }: { size: number }): ReactElement {
  return (
    <Image
      accessible={false}
      source={require("../../assets/icon.png")}
      style={{ width: size, height: size, borderRadius: size / 4 }}
    />
  )
}
