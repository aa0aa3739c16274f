import type { LucideIcon } from "lucide-react-native"
import { type ReactElement, type ReactNode, type Ref, useEffect, useState } from "react"
import { type Control, type FieldValues, type Path, useController } from "react-hook-form"
import { AccessibilityInfo, Platform, TextInput, type TextInputProps, View } from "react-native"

import { mergeClassNames } from "@/lib/class-names"

import { Icon } from "./icon"
import { MAX_FONT_SCALE, Text } from "./text"

/** Spread into a field that takes a web address. */
export const URL_INPUT_PROPS = {
  keyboardType: "url",
  autoCapitalize: "none",
  autoCorrect: false,
} as const

/** A bare input in the app's type and colours. */
export function Input({
  className,
  ...props
}: TextInputProps & { ref?: Ref<TextInput> }): ReactElement {
  return (
    <TextInput
      className={mergeClassNames(
        "min-h-11 min-w-0 flex-1 p-0 font-normal text-[16px] text-foreground",
        className,
      )}
      placeholderTextColorClassName="accent-muted-foreground"
      cursorColorClassName="accent-accent"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
    />
  )
}

export function FieldLabel({ children }: { children: string }): ReactElement {
  return (
    <Text variant="caption" className="font-medium">
      {children}
    </Text>
  )
}

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useEffect(() => {
    // iOS has no live regions.
    if (message && Platform.OS === "ios") {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true })
    }
  }, [message])

  if (!message) return null
  return (
    <Text role="alert" aria-live="polite" variant="caption" className="text-destructive">
      {message}
    </Text>
  )
}

export type TextFieldProps = TextInputProps & {
  ref?: Ref<TextInput>
  label: string
  error?: string
  hint?: string
  icon?: LucideIcon
  /** Fixed text before the input, such as the short domain. */
  prefix?: string
  trailing?: ReactNode
  inputClassName?: string
}

export function TextField({
  label,
  error,
  hint,
  icon,
  prefix,
  trailing,
  className,
  inputClassName,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false)
  return (
    <View className={mergeClassNames("gap-1.5", className)}>
      <FieldLabel>{label}</FieldLabel>
      <View
        className={mergeClassNames(
          "min-h-12 flex-row items-center rounded-lg border-[1.5px] border-border bg-background pl-3.5",
          !trailing && "pr-3.5",
          isFocused && "border-accent",
          error && "border-destructive",
        )}
      >
        {icon && (
          <View className="mr-2.5">
            <Icon icon={icon} size={18} color="muted-foreground" />
          </View>
        )}
        {prefix ? (
          <Text variant="muted" numberOfLines={1} className="max-w-[55%] text-[16px]">
            {prefix}
          </Text>
        ) : null}
        <Input
          aria-label={label}
          textAlignVertical={props.multiline ? "top" : "center"}
          className={mergeClassNames(props.multiline && "max-h-64 min-h-28 py-3", inputClassName)}
          onFocus={(event) => {
            setIsFocused(true)
            onFocus?.(event)
          }}
          onBlur={(event) => {
            setIsFocused(false)
            onBlur?.(event)
          }}
          {...props}
        />
        {trailing}
      </View>
      <FieldError message={error} />
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  )
}

type FormTextFieldProps<Values extends FieldValues, Output> = TextFieldProps & {
  control: Control<Values, unknown, Output>
  name: Path<Values>
}

/** A `TextField` bound to react-hook-form. A keystroke renders this field only. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  error,
  ...props
}: FormTextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name })
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message ?? error}
      {...props}
    />
  )
}
