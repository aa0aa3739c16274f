import { colord, extend } from "colord"
import a11yPlugin from "colord/plugins/a11y"
import cmykPlugin from "colord/plugins/cmyk"
import hwbPlugin from "colord/plugins/hwb"
import lchPlugin from "colord/plugins/lch"
import namesPlugin from "colord/plugins/names"

import { InputError } from "../input-error"
import { createRows, createTableResult, type ToolResult } from "../result"

extend([a11yPlugin, cmykPlugin, hwbPlugin, lchPlugin, namesPlugin])

export function convertColor({ text }: { text: string }): ToolResult {
  const color = colord(/^[\da-f]+$/i.test(text) ? `#${text}` : text)
  if (!color.isValid()) {
    throw new InputError("text", "Enter a colour like #3451f5, rgb(52 81 245) or teal")
  }
  const formats = createRows({
    HEX: color.toHex(),
    RGB: color.toRgbString(),
    HSL: color.toHslString(),
    HWB: color.toHwbString(),
    LCH: color.toLchString(),
    CMYK: color.toCmykString(),
    Name: color.toName(),
  })
  const contrasts = createRows({
    "On white": `${color.contrast("#ffffff")}:1`,
    "On black": `${color.contrast("#000000")}:1`,
  })
  return createTableResult([
    { kind: "color", color: color.toHex() },
    { kind: "table", rows: formats },
    // The contrast of a translucent colour depends on what is behind it.
    ...(color.alpha() === 1
      ? [{ kind: "table", title: "Contrast", rows: contrasts } as const]
      : []),
  ])
}
