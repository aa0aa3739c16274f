import type { ReactElement } from "react"
import { TextInput } from "react-native"

import type { DateTimePickerProps } from "@/services/date-time-picker"

/** Takes an ISO 8601 time as text. */
export function FakeDateTimePicker({ label, value, onChange }: DateTimePickerProps): ReactElement {
  return (
    <TextInput
      aria-label={label}
      value={value.toISOString()}
      onChangeText={(text) => onChange(new Date(text))}
    />
  )
}
