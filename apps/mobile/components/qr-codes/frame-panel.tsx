import type { ReactElement } from "react"
import { useWatch } from "react-hook-form"
import { Pressable, View } from "react-native"

import { Text } from "@/components/ui/text"
import { FormTextField } from "@/components/ui/text-field"
import { useQrForm } from "@/hooks/use-qr-form"
import { useServices } from "@/hooks/use-services"
import { mergeClassNames } from "@/lib/class-names"
import { SAMPLE_TEXT } from "@/lib/qr/design"
import { getDesign, MAX_CAPTION_LENGTH } from "@/lib/qr/form"

import { QrImage } from "./qr-image"

const SAMPLE_SIZE = 46

const FRAME_OPTIONS = [
  { value: "none", label: "None" },
  { value: "footer", label: "Below" },
  { value: "header", label: "Above" },
  { value: "outline", label: "Outline" },
] as const

export function FramePanel(): ReactElement {
  const { control, getValues, changeValues } = useQrForm()
  const { haptics } = useServices()
  const frame = useWatch({ control, name: "frame" })
  const sample = {
    ...getDesign(getValues()),
    text: SAMPLE_TEXT,
    logo_url: null,
    caption: "Scan me",
  }
  return (
    <>
      <View role="radiogroup" aria-label="Frame" className="flex-row gap-2">
        {FRAME_OPTIONS.map(({ value, label }) => (
          <Pressable
            key={value}
            role="radio"
            aria-label={label}
            aria-checked={value === frame}
            className={mergeClassNames(
              "flex-1 items-center gap-1.5 rounded-xl border-2 bg-surface py-2.5 active:opacity-70",
              value === frame ? "border-foreground" : "border-transparent",
            )}
            onPress={() => {
              haptics.play("selection")
              changeValues({ frame: value })
            }}
          >
            <View aria-hidden className="h-15 justify-center">
              <QrImage artwork={{ ...sample, frame: value }} size={SAMPLE_SIZE} />
            </View>
            <Text variant="caption" numberOfLines={1} className="font-medium text-foreground">
              {label}
            </Text>
          </Pressable>
        ))}
      </View>
      {frame !== "none" && (
        <FormTextField
          control={control}
          name="caption"
          label="Caption"
          placeholder="Optional"
          maxLength={MAX_CAPTION_LENGTH}
          returnKeyType="done"
        />
      )}
    </>
  )
}
