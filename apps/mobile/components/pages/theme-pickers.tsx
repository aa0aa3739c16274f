import type { ReactElement, ReactNode } from "react"
import { Pressable, ScrollView, View } from "react-native"

import { Text } from "@/components/ui/text"
import { usePageFont } from "@/hooks/use-page-font"
import { useServices } from "@/hooks/use-services"
import { mergeClassNames } from "@/lib/class-names"
import { areThemesEqual } from "@/lib/pages/theme"
import { PAGE_FONT_NAMES, type PageTheme, THEME_PRESETS } from "@/lib/pages/theme-presets"

import { ThemeThumbnail } from "./theme-sample"

export type ThemeControlProps = {
  theme: PageTheme
  onChange: (changes: Partial<PageTheme>) => void
}

export function PresetPicker({ theme, onChange }: ThemeControlProps): ReactElement {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      accessibilityLabel="Themes"
      showsHorizontalScrollIndicator={false}
      className="-mx-4"
      contentContainerClassName="gap-0.5 px-3"
    >
      {THEME_PRESETS.map((preset) => {
        const isSelected = areThemesEqual(preset.theme, theme)
        return (
          <Choice
            key={preset.id}
            label={preset.name}
            isSelected={isSelected}
            className="items-center gap-1"
            onPress={() => onChange(preset.theme)}
          >
            <View
              className={mergeClassNames(
                "rounded-2xl border-2 p-0.5",
                isSelected ? "border-foreground" : "border-transparent",
              )}
            >
              <ThemeThumbnail theme={preset.theme} />
            </View>
            <Text variant="caption" className={isSelected ? "font-medium text-foreground" : ""}>
              {preset.name}
            </Text>
          </Choice>
        )
      })}
    </ScrollView>
  )
}

export function FontPicker({ theme, onChange }: ThemeControlProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Font" className="-m-1 flex-row flex-wrap">
      {(Object.keys(PAGE_FONT_NAMES) as PageTheme["font"][]).map((font) => (
        <View key={font} className="w-1/2 p-1">
          <Choice
            label={PAGE_FONT_NAMES[font]}
            isSelected={font === theme.font}
            className={mergeClassNames(
              "min-h-15 grow justify-center rounded-xl border-2 bg-surface px-2 py-1",
              font === theme.font ? "border-foreground" : "border-transparent",
            )}
            onPress={() => onChange({ font })}
          >
            <FontName font={font} />
          </Choice>
        </View>
      ))}
    </View>
  )
}

function FontName({ font }: { font: PageTheme["font"] }): ReactElement {
  return (
    <Text className="text-center text-lg" style={{ fontFamily: usePageFont(font) }}>
      {PAGE_FONT_NAMES[font]}
    </Text>
  )
}

type ChoiceProps = {
  label: string
  isSelected: boolean
  className: string
  onPress: () => void
  children: ReactNode
}

function Choice({ label, isSelected, className, onPress, children }: ChoiceProps): ReactElement {
  const { haptics } = useServices()
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      className={mergeClassNames("active:opacity-70", className)}
      onPress={() => {
        haptics.play("selection")
        onPress()
      }}
    >
      {children}
    </Pressable>
  )
}
