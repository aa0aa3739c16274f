// A page stores its theme's values and no preset name, so the server needs no copy of this list.
import type { Schemas } from "@/services/api/types"

export type PageTheme = Required<Schemas["PageTheme"]>

export type ThemePreset = { id: string; name: string; theme: PageTheme }

export const PAGE_FONT_NAMES: Record<PageTheme["font"], string> = {
  inter: "Inter",
  "playfair-display": "Playfair Display",
  fraunces: "Fraunces",
  "instrument-serif": "Instrument Serif",
  "space-grotesk": "Space Grotesk",
  "bricolage-grotesque": "Bricolage Grotesque",
  nunito: "Nunito",
  "dm-mono": "DM Mono",
}

export const THEME_PRESETS = [
  {
    id: "linen",
    name: "Linen",
    theme: {
      bg: "#f8f0e5",
      bg2: null,
      gradient_angle: 180,
      text: "#2b2018",
      button: "#2b2018",
      font: "playfair-display",
      button_shape: "rounded",
      button_style: "solid",
    },
  },
  {
    id: "paper",
    name: "Paper",
    theme: {
      bg: "#ffffff",
      bg2: null,
      gradient_angle: 180,
      text: "#141416",
      button: "#141416",
      font: "inter",
      button_shape: "pill",
      button_style: "solid",
    },
  },
  {
    id: "midnight",
    name: "Midnight",
    theme: {
      bg: "#0a0e27",
      bg2: "#33206b",
      gradient_angle: 165,
      text: "#f4f2ff",
      button: "#b9adff",
      font: "space-grotesk",
      button_shape: "rounded",
      button_style: "soft",
    },
  },
  {
    id: "sorbet",
    name: "Sorbet",
    theme: {
      bg: "#ffe3c7",
      bg2: "#ffb8d0",
      gradient_angle: 160,
      text: "#4a1230",
      button: "#ffffff",
      font: "nunito",
      button_shape: "pill",
      button_style: "solid",
    },
  },
  {
    id: "forest",
    name: "Forest",
    theme: {
      bg: "#14301f",
      bg2: null,
      gradient_angle: 180,
      text: "#f3eedb",
      button: "#e4d49c",
      font: "fraunces",
      button_shape: "pill",
      button_style: "solid",
    },
  },
  {
    id: "poster",
    name: "Poster",
    theme: {
      bg: "#ffdd33",
      bg2: null,
      gradient_angle: 180,
      text: "#16130a",
      button: "#ffffff",
      font: "bricolage-grotesque",
      button_shape: "rounded",
      button_style: "shadow",
    },
  },
  {
    id: "gallery",
    name: "Gallery",
    theme: {
      bg: "#eeece6",
      bg2: null,
      gradient_angle: 180,
      text: "#1c1b18",
      button: "#1c1b18",
      font: "instrument-serif",
      button_shape: "square",
      button_style: "outline",
    },
  },
  {
    id: "terminal",
    name: "Terminal",
    theme: {
      bg: "#0b0f0c",
      bg2: null,
      gradient_angle: 180,
      text: "#dcf5e1",
      button: "#5fe88b",
      font: "dm-mono",
      button_shape: "square",
      button_style: "outline",
    },
  },
  {
    id: "lagoon",
    name: "Lagoon",
    theme: {
      bg: "#0b3c8c",
      bg2: "#02505c",
      gradient_angle: 170,
      text: "#ffffff",
      button: "#ffffff",
      font: "bricolage-grotesque",
      button_shape: "pill",
      button_style: "soft",
    },
  },
  {
    id: "espresso",
    name: "Espresso",
    theme: {
      bg: "#f6e7d6",
      bg2: "#ecd0b5",
      gradient_angle: 180,
      text: "#3a1d10",
      button: "#9c3d1a",
      font: "fraunces",
      button_shape: "rounded",
      button_style: "solid",
    },
  },
] as const satisfies readonly ThemePreset[]
