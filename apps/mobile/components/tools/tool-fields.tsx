import type { ReactElement } from "react"
import { type Control, useController, useWatch } from "react-hook-form"
import { View } from "react-native"

import { ChipGroup } from "@/components/ui/chips"
import { ListGroup, SwitchRow } from "@/components/ui/list"
import { SegmentedControl } from "@/components/ui/segmented-control"
import { FieldError, FieldLabel } from "@/components/ui/text-field"
import type { ChoiceField, Fields, FieldValues, SwitchField } from "@/lib/tools/fields"
import { listVisibleFields } from "@/lib/tools/form"

import type { FieldInputProps } from "./field-input-props"
import { ImageInput } from "./image-input"
import { NumberInput } from "./number-input"
import { TextInput } from "./text-input"
import { VoiceInput } from "./voice-input"

const MAX_SEGMENT_COUNT = 4

type ToolFieldsProps = {
  fields: Fields
  control: Control<FieldValues>
  onSubmit: () => void
  onModeChange: () => void
}

/** The fields of the current mode in their order, then its switches in one card. */
export function ToolFields({
  fields,
  control,
  onSubmit,
  onModeChange,
}: ToolFieldsProps): ReactElement {
  const visibleFields = listVisibleFields(fields, useWatch({ control, name: "mode" }))
  const switchRows = visibleFields.flatMap(([name, field]) =>
    field.kind === "switch" ? <SwitchInput key={name} {...{ control, name, field }} /> : [],
  )
  return (
    <>
      {visibleFields.map(([name, field]) => {
        const props = { control, name }
        switch (field.kind) {
          case "text":
            return <TextInput key={name} {...props} field={field} onSubmit={onSubmit} />
          case "number":
            return <NumberInput key={name} {...props} field={field} />
          case "choice":
            return <ChoiceInput key={name} {...props} field={field} onModeChange={onModeChange} />
          case "image":
            return <ImageInput key={name} {...props} field={field} />
          case "voice":
            return <VoiceInput key={name} {...props} field={field} />
          case "switch":
            return null
        }
      })}
      {switchRows.length > 0 && <ListGroup>{switchRows}</ListGroup>}
    </>
  )
}

function ChoiceInput({
  field: { label, options },
  onModeChange,
  ...controller
}: FieldInputProps<ChoiceField> & { onModeChange: () => void }): ReactElement {
  const { value, onChange } = useController(controller).field
  const isMode = controller.name === "mode"
  const choices = Object.entries(options).map(([key, text]) => ({ value: key, label: text }))
  const Selector = choices.length > MAX_SEGMENT_COUNT ? ChipGroup : SegmentedControl
  return (
    <View className="gap-1.5">
      {!isMode && <FieldLabel>{label}</FieldLabel>}
      <Selector
        options={choices}
        value={String(value)}
        onChange={(choice: string) => {
          onChange(choice)
          if (isMode) onModeChange()
        }}
      />
    </View>
  )
}

function SwitchInput({
  field: { label },
  ...controller
}: FieldInputProps<SwitchField>): ReactElement {
  const { field, fieldState } = useController(controller)
  return (
    <>
      <SwitchRow label={label} value={field.value === true} onValueChange={field.onChange} />
      {fieldState.error && (
        <View className="px-4 pb-3">
          <FieldError message={fieldState.error.message} />
        </View>
      )}
    </>
  )
}
