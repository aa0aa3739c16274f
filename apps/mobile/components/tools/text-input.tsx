import CircleX from "lucide-react-native/icons/circle-x"
import ClipboardPaste from "lucide-react-native/icons/clipboard-paste"
import type { ReactElement } from "react"
import { useController } from "react-hook-form"
import type { TextInputProps } from "react-native"

import { IconButton } from "@/components/ui/button"
import { TextField, URL_INPUT_PROPS } from "@/components/ui/text-field"
import { useServices } from "@/hooks/use-services"
import { useToast } from "@/hooks/use-toast"
import { truncateText } from "@/lib/text"
import { formatByteCount } from "@/lib/tools/byte-count"
import type { TextField as TextFieldDefinition, TextFormat } from "@/lib/tools/fields"

import type { FieldInputProps } from "./field-input-props"

// A native input lays out all of its text on each change, which takes seconds for a megabyte.
const MAX_EDITABLE_LENGTH = 20_000
const EXCERPT_LENGTH = 300

const VERBATIM_PROPS = { autoCapitalize: "none", autoCorrect: false, spellCheck: false } as const
const INPUT_PROPS: Record<TextFormat, TextInputProps> = {
  line: {},
  prose: { multiline: true },
  code: { ...VERBATIM_PROPS, multiline: true },
  // React Native has no other way to keep iOS from typing “ for " and — for --.
  source: { ...VERBATIM_PROPS, multiline: true, keyboardType: "ascii-capable" },
  word: VERBATIM_PROPS,
  url: URL_INPUT_PROPS,
  address: URL_INPUT_PROPS,
  email: { ...VERBATIM_PROPS, keyboardType: "email-address" },
  phone: { keyboardType: "phone-pad", autoComplete: "tel" },
  secret: { ...VERBATIM_PROPS, secureTextEntry: true, autoComplete: "off" },
}

export function TextInput({
  field: { label, format, maxBytes, placeholder, hint, isOptional },
  onSubmit,
  ...controller
}: FieldInputProps<TextFieldDefinition> & { onSubmit: () => void }): ReactElement {
  const { clipboard } = useServices()
  const { showError } = useToast()
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController(controller)
  const text = String(value)
  const isEditable = text.length <= MAX_EDITABLE_LENGTH
  const isMultiline = INPUT_PROPS[format].multiline
  const limitHint = isMultiline ? `Up to ${formatByteCount(maxBytes)}` : undefined

  const button =
    text === ""
      ? {
          label: `Paste into ${label}`,
          icon: ClipboardPaste,
          onPress: () => clipboard.readText().then(onChange, showError),
        }
      : { label: `Clear ${label}`, icon: CircleX, onPress: () => onChange("") }

  return (
    <TextField
      {...INPUT_PROPS[format]}
      {...(!isMultiline && { returnKeyType: "go", onSubmitEditing: onSubmit })}
      ref={ref}
      label={isOptional ? `${label} (optional)` : label}
      placeholder={placeholder}
      value={isEditable ? text : truncateText(text, EXCERPT_LENGTH)}
      readOnly={!isEditable}
      onChangeText={onChange}
      error={fieldState.error?.message}
      hint={isEditable ? (hint ?? limitHint) : "Too long to edit here. Run uses all of it."}
      inputClassName={
        format === "code" || format === "source" ? "font-mono text-[14px]" : undefined
      }
      trailing={
        <IconButton
          {...button}
          size={18}
          color="muted-foreground"
          className={isMultiline ? "self-start" : undefined}
        />
      }
    />
  )
}
