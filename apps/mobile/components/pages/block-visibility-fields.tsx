import { addDays } from "date-fns/addDays"
import { startOfHour } from "date-fns/startOfHour"
import CalendarClock from "lucide-react-native/icons/calendar-clock"
import EyeOff from "lucide-react-native/icons/eye-off"
import type { ReactElement } from "react"
import { useController } from "react-hook-form"
import { View } from "react-native"

import { DateTimeField } from "@/components/ui/date-time-field"
import { ListGroup, SwitchRow } from "@/components/ui/list"
import type { PageControl } from "@/lib/pages/page-form"

export function BlockVisibilityFields({
  control,
  name,
}: {
  control: PageControl
  name: `blocks.${number}`
}): ReactElement {
  const hidden = useController({ control, name: `${name}.hidden` }).field
  const start = useController({ control, name: `${name}.start_at` }).field
  const { field: end, fieldState: endState } = useController({ control, name: `${name}.end_at` })
  const isScheduled = start.value !== null || end.value !== null
  const getNextDay = (time: string | null) => addDays(startOfHour(time ?? new Date()), 1)

  function changeSchedule(startAt: string | null, endAt: string | null): void {
    start.onChange(startAt)
    end.onChange(endAt)
    // Validates the order of the two times.
    end.onBlur()
  }

  return (
    <>
      <ListGroup>
        <SwitchRow
          icon={EyeOff}
          label="Hide"
          value={hidden.value}
          onValueChange={hidden.onChange}
        />
        <SwitchRow
          icon={CalendarClock}
          label="Schedule"
          value={isScheduled}
          onValueChange={(isOn) =>
            changeSchedule(isOn ? getNextDay(null).toISOString() : null, null)
          }
        />
      </ListGroup>
      {isScheduled && (
        <View className="gap-2">
          <DateTimeField
            label="Start time"
            value={start.value}
            onChange={(time) => changeSchedule(time, end.value)}
            getInitialDate={() => startOfHour(new Date())}
          />
          <DateTimeField
            label="End time"
            value={end.value}
            onChange={(time) => changeSchedule(start.value, time)}
            getInitialDate={() => getNextDay(start.value)}
            error={endState.error?.message}
          />
        </View>
      )}
    </>
  )
}
