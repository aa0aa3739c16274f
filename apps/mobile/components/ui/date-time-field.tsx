import CalendarPlus from "lucide-react-native/icons/calendar-plus"
import X from "lucide-react-native/icons/x"
import type { ReactElement } from "react"
import { Pressable, View } from "react-native"

import { useServices } from "@/hooks/use-services"

import { IconButton } from "./button"
import { Icon } from "./icon"
import { Text } from "./text"
import { FieldError, FieldLabel } from "./text-field"

type DateTimeFieldProps = {
  label: string
  /** An ISO 8601 time, or null when it is not set. */
  value: string | null
  onChange: (value: string | null) => void
  /** The time that the picker starts from. */
  getInitialDate: () => Date
  /** What a null `value` means. */
  placeholder?: string
  isRequired?: boolean
  error?: string
}

export function DateTimeField({
  label,
  value,
  onChange,
  getInitialDate,
  placeholder = "Not set",
  isRequired = false,
  error,
}: DateTimeFieldProps): ReactElement {
  const { DateTimePicker } = useServices()
  const changeDate = (date: Date) => onChange(date.toISOString())
  const name = label.toLowerCase()
  return (
    <View className="gap-1.5">
      <FieldLabel>{label}</FieldLabel>
      {value === null ? (
        <Pressable
          role="button"
          aria-label={`Set ${name}`}
          className="min-h-12 flex-row items-center gap-2 rounded-lg border-[1.5px] border-border px-3 active:bg-surface"
          onPress={() => changeDate(getInitialDate())}
        >
          <Text variant="muted" className="flex-1 pl-0.5 text-[16px]">
            {placeholder}
          </Text>
          <Icon icon={CalendarPlus} color="muted-foreground" />
        </Pressable>
      ) : (
        <View className="min-h-12 flex-row items-center justify-between">
          <DateTimePicker label={label} value={new Date(value)} onChange={changeDate} />
          {!isRequired && (
            <IconButton
              label={`Remove ${name}`}
              icon={X}
              size={18}
              color="muted-foreground"
              onPress={() => onChange(null)}
            />
          )}
        </View>
      )}
      <FieldError message={error} />
    </View>
  )
}
