import Minus from "lucide-react-native/icons/minus"
import Plus from "lucide-react-native/icons/plus"
import type { ReactElement } from "react"
import { useController } from "react-hook-form"

import { IconButton } from "@/components/ui/button"
import { TextField } from "@/components/ui/text-field"
import { formatCount } from "@/lib/format"
import type { NumberField } from "@/lib/tools/fields"

import type { FieldInputProps } from "./field-input-props"

export function NumberInput({
  field: { label, min, max },
  ...controller
}: FieldInputProps<NumberField>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController(controller)
  const number = Math.round(Number(value)) || 0
  const addStep = (step: number) => onChange(Math.min(max, Math.max(min, number + step)))

  return (
    <TextField
      ref={ref}
      label={label}
      keyboardType="number-pad"
      selectTextOnFocus
      value={String(value)}
      onChangeText={onChange}
      error={fieldState.error?.message}
      hint={`From ${min} to ${formatCount(max)}`}
      trailing={
        <>
          <IconButton
            label="Decrease"
            icon={Minus}
            size={18}
            disabled={number <= min}
            onPress={() => addStep(-1)}
          />
          <IconButton
            label="Increase"
            icon={Plus}
            size={18}
            disabled={number >= max}
            onPress={() => addStep(1)}
          />
        </>
      }
    />
  )
}
