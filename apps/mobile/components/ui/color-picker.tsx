import { LinearGradient } from "expo-linear-gradient"
import type { LucideIcon } from "lucide-react-native"
import { type ReactElement, type ReactNode, useState } from "react"
import { Pressable, View } from "react-native"

import { useServices } from "@/hooks/use-services"
import { mergeClassNames } from "@/lib/class-names"
import { convertHexToHsl, convertHslToHex, type HslColor, parseHexColor } from "@/lib/color"

import { GradientSlider } from "./gradient-slider"
import { ListRow } from "./list"
import { Sheet } from "./sheet"
import { TextField } from "./text-field"

const SWATCH_ROWS = [
  {
    Black: "#141416",
    Navy: "#1E3A8A",
    Green: "#166534",
    Rust: "#9A3412",
    Rose: "#BE185D",
    Purple: "#5B2A86",
  },
  {
    White: "#FFFFFF",
    Sky: "#E0F2FE",
    Mint: "#DCFCE7",
    Cream: "#FAF1E6",
    Blush: "#FCE7F3",
    Lilac: "#EDE9FE",
  },
]
const HUE_COLORS = ["#F00", "#FF0", "#0F0", "#0FF", "#00F", "#F0F", "#F00"] as const

type ColorPickerProps = {
  /** "#RRGGBB". */
  value: string
  onChange: (color: string) => void
}

/** Swatches, sliders and a hex field. `onChange` receives valid colours only. */
export function ColorPicker({ value, onChange }: ColorPickerProps): ReactElement {
  return (
    <View className="gap-2">
      {SWATCH_ROWS.map((swatches, rowIndex) => (
        <View key={rowIndex} className="flex-row justify-between">
          {Object.entries(swatches).map(([name, color]) => (
            <ColorSwatch
              key={name}
              label={name}
              color={color}
              isSelected={color === value.toUpperCase()}
              onPress={() => onChange(color)}
            />
          ))}
        </View>
      ))}
      <HslSliders value={value} onChange={onChange} />
      <HexField value={value} onChange={onChange} />
    </View>
  )
}

type ColorRowProps = ColorPickerProps & {
  label: string
  icon?: LucideIcon
  /** Shown in the sheet above the picker, such as a preview or a contrast warning. */
  children?: ReactNode
}

/** A row for a `ListGroup` that shows a colour and opens a `ColorPicker` in a sheet. */
export function ColorRow({ label, icon, children, ...picker }: ColorRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <ListRow
        label={label}
        icon={icon}
        value={picker.value.toUpperCase()}
        trailing={<ColorDot color={picker.value} />}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={label} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        {children}
        <ColorPicker {...picker} />
      </Sheet>
    </>
  )
}

type ColorSwatchProps = {
  label: string
  color: string
  /** Makes the swatch a gradient. */
  endColor?: string | null
  isSelected: boolean
  onPress: () => void
}

export function ColorSwatch({
  label,
  color,
  endColor,
  isSelected,
  onPress,
}: ColorSwatchProps): ReactElement {
  const { haptics } = useServices()
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      className={mergeClassNames(
        "size-12 rounded-full border-2 p-0.5 active:opacity-70",
        isSelected ? "border-foreground" : "border-transparent",
      )}
      onPress={() => {
        haptics.play("selection")
        onPress()
      }}
    >
      <View className="flex-1 overflow-hidden rounded-full border border-border">
        <LinearGradient
          colors={[color, endColor ?? color]}
          start={[0, 0]}
          end={[1, 1]}
          style={{ flex: 1 }}
        />
      </View>
    </Pressable>
  )
}

function ColorDot({ color }: { color: string }): ReactElement {
  return (
    <View
      className="size-6 rounded-full border border-muted-foreground/40"
      style={{ backgroundColor: color }}
    />
  )
}

function HslSliders({ value, onChange }: ColorPickerProps): ReactElement {
  // Grey has no hue, so the sliders keep their positions while they still produce `value`.
  const [draft, setDraft] = useState(() => convertHexToHsl(value))
  const hsl = convertHslToHex(draft) === value.toUpperCase() ? draft : convertHexToHsl(value)
  const getColor = (channels: Partial<HslColor>) => convertHslToHex({ ...hsl, ...channels })

  function changeChannels(channels: Partial<HslColor>): void {
    setDraft({ ...hsl, ...channels })
    onChange(getColor(channels))
  }

  return (
    <View>
      <GradientSlider
        label="Hue"
        value={hsl.h}
        max={359}
        trackColors={[...HUE_COLORS]}
        thumbColor={getColor({ s: 100, l: 50 })}
        onChange={(h) => changeChannels({ h })}
      />
      <GradientSlider
        label="Saturation"
        value={hsl.s}
        max={100}
        trackColors={[getColor({ s: 0, l: 50 }), getColor({ s: 100, l: 50 })]}
        thumbColor={getColor({ l: 50 })}
        onChange={(s) => changeChannels({ s })}
      />
      <GradientSlider
        label="Lightness"
        value={hsl.l}
        max={100}
        trackColors={[getColor({ l: 0 }), getColor({ l: 50 }), getColor({ l: 100 })]}
        thumbColor={value}
        onChange={(l) => changeChannels({ l })}
      />
    </View>
  )
}

function HexField({ value, onChange }: ColorPickerProps): ReactElement {
  // Incomplete text is shown until the field loses focus or the colour changes.
  const [draft, setDraft] = useState<{ text: string; color: string } | null>(null)
  const draftText = draft?.color === value ? draft.text : null

  function changeText(text: string): void {
    const color = parseHexColor(text)
    setDraft(color ? null : { text, color: value })
    if (color) onChange(color)
  }

  return (
    <TextField
      label="Hex code"
      value={draftText ?? value.toUpperCase()}
      hint={draftText === null ? undefined : "Use six digits, like #3451F5"}
      onChangeText={changeText}
      onBlur={() => setDraft(null)}
      autoCapitalize="characters"
      autoCorrect={false}
      returnKeyType="done"
      inputClassName="font-mono"
      trailing={
        <View className="px-3">
          <ColorDot color={value} />
        </View>
      }
    />
  )
}
