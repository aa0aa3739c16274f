import { colord } from "colord"

import { getContrastRatio, getReadableTextColor } from "@/lib/color"

import { type PageTheme, THEME_PRESETS } from "./theme-presets"

type PresetId = (typeof THEME_PRESETS)[number]["id"]

const MIN_TEXT_CONTRAST = 4.5
// A button is identified by its label, so its colour only has to differ from the background.
const MIN_BUTTON_CONTRAST = 1.1

export function getPresetTheme(presetId: PresetId): PageTheme {
  return THEME_PRESETS.find((preset) => preset.id === presetId)!.theme
}

export const DEFAULT_THEME = getPresetTheme("paper")

export function areThemesEqual(first: PageTheme, second: PageTheme): boolean {
  return (Object.keys(first) as (keyof PageTheme)[]).every((key) => first[key] === second[key])
}

/** Returns the user's text for colours that are hard to tell apart, at either end of a gradient. */
export function getContrastWarning(theme: PageTheme): string | null {
  const getLowestContrast = (color: string) =>
    Math.min(getContrastRatio(color, theme.bg), getContrastRatio(color, theme.bg2 ?? theme.bg))

  if (getLowestContrast(theme.text) < MIN_TEXT_CONTRAST) {
    return "The text is hard to read on this background. Make one darker or the other lighter."
  }
  if (theme.button_style !== "shadow" && getLowestContrast(theme.button) < MIN_BUTTON_CONTRAST) {
    return "The buttons blend into the background. Choose another colour for them."
  }
  return null
}

/** Returns the colour of a button's label, as the public page chooses it. */
export function getButtonLabelColor({ bg, text, button, button_style }: PageTheme): string {
  if (button_style === "outline" || button_style === "soft") return text
  const color = getContrastRatio(bg, button) > getContrastRatio(text, button) ? bg : text
  return getContrastRatio(color, button) < MIN_TEXT_CONTRAST ? getReadableTextColor(button) : color
}

/** Returns a colour near enough to `startColor` that the same text colour suits both. */
export function suggestGradientEnd(startColor: string): string {
  const color = colord(startColor).rotate(30)
  return (color.isDark() ? color.lighten(0.1) : color.darken(0.1)).toHex()
}

type GradientPoint = [x: number, y: number]

/** Converts a CSS gradient angle, in which 180 points down, to points in the unit square. */
export function getGradientPoints(degrees: number): { start: GradientPoint; end: GradientPoint } {
  const x = Math.sin((degrees * Math.PI) / 180) / 2
  const y = -Math.cos((degrees * Math.PI) / 180) / 2
  return { start: [0.5 - x, 0.5 - y], end: [0.5 + x, 0.5 + y] }
}

/** Returns the first letters of the first two words, which stand in for a missing avatar. */
export function getInitials(title: string): string {
  const words = title.match(/[\p{L}\p{N}]\S*/gu) ?? []
  return words
    .slice(0, 2)
    .map(([firstLetter]) => firstLetter)
    .join("")
    .toUpperCase()
}
