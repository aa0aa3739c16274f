import CircleCheck from "lucide-react-native/icons/circle-check"
import CircleX from "lucide-react-native/icons/circle-x"
import type { ReactElement } from "react"
import { type Control, type FieldValues, type Path, useWatch } from "react-hook-form"
import { ActivityIndicator, View } from "react-native"

import { Icon } from "@/components/ui/icon"
import { FormTextField, type TextFieldProps } from "@/components/ui/text-field"
import { useConfig } from "@/hooks/use-config"
import { type SlugAvailability, useSlugAvailability } from "@/hooks/use-slug-availability"
import { useThemeColor } from "@/hooks/use-theme-color"

type SlugFieldProps<Values extends FieldValues, Output> = TextFieldProps & {
  control: Control<Values, unknown, Output>
  name: Path<Values>
  /** The stored slug of the link or page being edited. */
  savedSlug?: string
}

/** The slug of a link or page, after the short domain, with live availability. */
export function SlugField<Values extends FieldValues, Output>({
  savedSlug,
  ...props
}: SlugFieldProps<Values, Output>): ReactElement {
  const config = useConfig()
  const text: string = useWatch({ control: props.control, name: props.name })
  const availability = useSlugAvailability(text, savedSlug)
  const isRenamed = savedSlug !== undefined && ![savedSlug, ""].includes(text.trim().toLowerCase())
  return (
    <FormTextField
      prefix={config && `${config.short_domain}/`}
      placeholder={savedSlug ?? "random"}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="off"
      error={availability === "taken" ? "Slug taken" : undefined}
      hint={isRenamed ? `/${savedSlug} will stop working, also in printed QR codes.` : undefined}
      trailing={<AvailabilityIndicator availability={availability} />}
      {...props}
    />
  )
}

function AvailabilityIndicator({ availability }: { availability: SlugAvailability }): ReactElement {
  const spinnerColor = useThemeColor("muted-foreground")
  return (
    <View aria-live="polite" className="w-11 items-center">
      {availability === "checking" && (
        <ActivityIndicator
          accessible
          accessibilityLabel="Checking availability"
          color={spinnerColor}
        />
      )}
      {availability === "available" && (
        <View accessible role="img" aria-label="Available">
          <Icon icon={CircleCheck} color="success" />
        </View>
      )}
      {availability === "taken" && <Icon icon={CircleX} color="destructive" />}
    </View>
  )
}
