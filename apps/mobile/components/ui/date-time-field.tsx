import X from "lucide-react-native/icons/x"
import type { ReactElement } from "react"
import { View } from "react-native"

import { useServices } from "@/hooks/use-services"

import { Button, IconButton } from "./button"
import { FieldError, FieldLabel } from "./text-field"

type DateTimeFieldProps = {
  label: string
  /** An ISO 8601 time, or null when it is not set. */
  value: string | null
  onChange: (value: string | null) => void
  /** The time that the picker starts from. */
  getInitialDate: () => Date
  isRequired?: boolean
  error?: string
}

export function DateTimeField({
  label,
  value,
  onChange,
  getInitialDate,
  isRequired = false,
  error,
}: DateTimeFieldProps): ReactElement {
  const { DateTimePicker } = useServices()
  const changeDate = (date: Date) => onChange(date.toISOString())
  const name = label.toLowerCase()
  return (
    <View className="gap-1.5">
      <FieldLabel>{label}</FieldLabel>
      <View className="min-h-11 flex-row items-center justify-between">
        {value === null ? (
          <Button
            label={`Set ${name}`}
            variant="secondary"
            size="small"
            onPress={() => changeDate(getInitialDate())}
          />
        ) : (
          <DateTimePicker label={label} value={new Date(value)} onChange={changeDate} />
        )}
        {value !== null && !isRequired && (
          <IconButton
            label={`Remove ${name}`}
            icon={X}
            size={18}
            color="muted-foreground"
            onPress={() => onChange(null)}
          />
        )}
      </View>
      <FieldError message={error} />
    </View>
  )
}
