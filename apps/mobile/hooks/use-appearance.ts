import { useLayoutEffect } from "react"
import { Uniwind } from "uniwind"

import { useStoredValue } from "./use-stored-value"

export type Appearance = "system" | "light" | "dark"

export function useAppearance(): {
  appearance: Appearance
  isLoaded: boolean
  setAppearance: (value: Appearance) => Promise<void>
} {
  const { value, setValue } = useStoredValue<Appearance>("device:appearance")
  return { appearance: value ?? "system", isLoaded: value !== undefined, setAppearance: setValue }
}

/** Applies the stored appearance. Returns whether it has been read. */
export function useApplyAppearance(): boolean {
  const { appearance, isLoaded } = useAppearance()
  useLayoutEffect(() => Uniwind.setTheme(appearance), [appearance])
  return isLoaded
}
