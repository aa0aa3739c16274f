import { useEffect } from "react"
import { Uniwind } from "uniwind"

import { useStoredValue } from "./use-stored-value"

export type Appearance = "system" | "light" | "dark"

export function useAppearance(): {
  appearance: Appearance
  setAppearance: (value: Appearance) => Promise<void>
} {
  const { value, setValue } = useStoredValue<Appearance>("device:appearance")
  return { appearance: value ?? "system", setAppearance: setValue }
}

export function useApplyAppearance(): void {
  const { appearance } = useAppearance()
  useEffect(() => Uniwind.setTheme(appearance), [appearance])
}
