import NativePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker"
import type { ReactElement } from "react"
import { Platform, Pressable } from "react-native"
import { useUniwind } from "uniwind"

import { Text } from "@/components/ui/text"
import { formatDateTime } from "@/lib/format"

export type DateTimePickerProps = { label: string; value: Date; onChange: (value: Date) => void }

export function DateTimePicker(props: DateTimePickerProps): ReactElement {
  return Platform.OS === "ios" ? <IosPicker {...props} /> : <AndroidPicker {...props} />
}

function IosPicker({ label, value, onChange }: DateTimePickerProps): ReactElement {
  const { theme } = useUniwind()
  return (
    <NativePicker
      accessibilityLabel={label}
      mode="datetime"
      display="compact"
      themeVariant={theme}
      value={value}
      onValueChange={(_, date) => onChange(date)}
    />
  )
}

/** Android has no combined dialog, so the time dialog follows the date dialog. */
function AndroidPicker({ label, value, onChange }: DateTimePickerProps): ReactElement {
  function openTimeDialog(day: Date): void {
    DateTimePickerAndroid.open({
      mode: "time",
      value: day,
      onValueChange: (_, date) => onChange(date),
    })
  }

  function openDateDialog(): void {
    DateTimePickerAndroid.open({
      mode: "date",
      value,
      onValueChange: (_, day) => openTimeDialog(day),
    })
  }

  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${formatDateTime(value)}`}
      className="min-h-11 shrink justify-center rounded-lg bg-surface-raised px-3 active:opacity-70"
      onPress={openDateDialog}
    >
      <Text variant="label">{formatDateTime(value)}</Text>
    </Pressable>
  )
}
