import { useResolveClassNames } from "uniwind"

// Tailwind emits only the class names that appear in full in the source.
const COLOR_CLASS_NAMES = {
  background: "text-background",
  surface: "text-surface",
  "surface-raised": "text-surface-raised",
  border: "text-border",
  foreground: "text-foreground",
  "muted-foreground": "text-muted-foreground",
  primary: "text-primary",
  "primary-foreground": "text-primary-foreground",
  accent: "text-accent",
  success: "text-success",
  warning: "text-warning",
  destructive: "text-destructive",
  switch: "text-switch",
  "switch-off": "text-switch-off",
  white: "text-white",
}

export type ColorToken = keyof typeof COLOR_CLASS_NAMES

/** Resolves a token of global.css, for props that take a colour instead of a class name. */
export function useThemeColor(token: ColorToken): string {
  return (
    (useResolveClassNames(COLOR_CLASS_NAMES[token]).color as string | undefined) ?? "transparent"
  )
}
