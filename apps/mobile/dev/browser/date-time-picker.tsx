import { format } from "date-fns/format"
import type { ReactElement } from "react"

import type { DateTimePickerProps } from "@/services/date-time-picker"

export function BrowserDateTimePicker({
  label,
  value,
  onChange,
}: DateTimePickerProps): ReactElement {
  return (
    <input
      type="datetime-local"
      aria-label={label}
      className="min-h-11 rounded-lg bg-surface-raised px-3 font-medium text-base text-foreground"
      value={format(value, "yyyy-MM-dd'T'HH:mm")}
      onChange={({ target }) => target.value && onChange(new Date(target.value))}
    />
  )
}
