import ChevronRight from "lucide-react-native/icons/chevron-right"
import Plus from "lucide-react-native/icons/plus"
import type { ReactElement } from "react"
import { Pressable, View } from "react-native"

import { Button } from "@/components/ui/button"
import { Icon } from "@/components/ui/icon"
import { ScreenScrollView } from "@/components/ui/screen"
import { Text } from "@/components/ui/text"
import { BLANK_TEMPLATE, type PageTemplate, STARTER_TEMPLATES } from "@/lib/pages/templates"

import { ThemeThumbnail } from "./theme-sample"

export function TemplatePicker({
  onPick,
}: {
  onPick: (template: PageTemplate) => void
}): ReactElement {
  return (
    <ScreenScrollView>
      <View className="gap-1 pt-2">
        <Text role="heading" variant="headline">
          What’s your page for?
        </Text>
        <Text variant="muted">You can change every part of it later.</Text>
      </View>
      <View className="gap-2">
        {STARTER_TEMPLATES.map((template) => (
          <Pressable
            key={template.name}
            role="button"
            className="flex-row items-center gap-4 rounded-2xl bg-surface p-3 active:bg-surface-raised"
            onPress={() => onPick(template)}
          >
            <ThemeThumbnail theme={template.theme} />
            <View className="flex-1 gap-1">
              <Text variant="title">{template.name}</Text>
              <Text variant="caption">{template.description}</Text>
            </View>
            <Icon icon={ChevronRight} size={18} color="muted-foreground" />
          </Pressable>
        ))}
      </View>
      <Button
        label="Start with a blank page"
        icon={Plus}
        variant="secondary"
        onPress={() => onPick(BLANK_TEMPLATE)}
      />
    </ScreenScrollView>
  )
}
