import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import type { ReactElement } from "react"
import { useController, useWatch } from "react-hook-form"
import { View } from "react-native"

import { Banner } from "@/components/ui/banner"
import { Section } from "@/components/ui/list"
import { ScreenScrollView } from "@/components/ui/screen"
import { SegmentedControl } from "@/components/ui/segmented-control"
import { type PageControl, PLACEHOLDER_TITLE } from "@/lib/pages/page-form"
import { getContrastWarning } from "@/lib/pages/theme"
import type { PageTheme } from "@/lib/pages/theme-presets"

import { ThemeColors } from "./theme-colors"
import { FontPicker, PresetPicker } from "./theme-pickers"
import { ThemeSample } from "./theme-sample"

const BUTTON_SHAPES = [
  { value: "square", label: "Square" },
  { value: "rounded", label: "Rounded" },
  { value: "pill", label: "Pill" },
] as const
const BUTTON_STYLES = [
  { value: "solid", label: "Solid" },
  { value: "outline", label: "Outline" },
  { value: "soft", label: "Soft" },
  { value: "shadow", label: "Shadow" },
] as const

export function DesignTab({ control }: { control: PageControl }): ReactElement {
  const { value: theme, onChange } = useController({ control, name: "theme" }).field
  const title = useWatch({ control, name: "title" })
  const changeTheme = (changes: Partial<PageTheme>) => onChange({ ...theme, ...changes })
  const warning = getContrastWarning(theme)
  const sample = (
    <View className="gap-2">
      <ThemeSample theme={theme} title={title.trim() || PLACEHOLDER_TITLE} />
      {warning && <Banner icon={TriangleAlert} message={warning} />}
    </View>
  )

  return (
    <>
      <View className="px-4 pb-2">{sample}</View>
      <ScreenScrollView>
        <Section title="Themes">
          <PresetPicker theme={theme} onChange={changeTheme} />
        </Section>
        <Section title="Colours">
          <ThemeColors theme={theme} sample={sample} onChange={changeTheme} />
        </Section>
        <Section title="Font">
          <FontPicker theme={theme} onChange={changeTheme} />
        </Section>
        <Section title="Buttons">
          <View className="gap-2">
            <SegmentedControl
              options={BUTTON_SHAPES}
              value={theme.button_shape}
              onChange={(button_shape) => changeTheme({ button_shape })}
            />
            <SegmentedControl
              options={BUTTON_STYLES}
              value={theme.button_style}
              onChange={(button_style) => changeTheme({ button_style })}
            />
          </View>
        </Section>
      </ScreenScrollView>
    </>
  )
}
