import { addHours } from "date-fns/addHours"
import { addWeeks } from "date-fns/addWeeks"
import { startOfHour } from "date-fns/startOfHour"
import CalendarClock from "lucide-react-native/icons/calendar-clock"
import type { ReactElement } from "react"
import { useController, useWatch } from "react-hook-form"

import { DateTimeField } from "@/components/ui/date-time-field"
import { FormTextField, URL_INPUT_PROPS } from "@/components/ui/text-field"
import { formatDay, formatQuantity } from "@/lib/format"
import { parseCount } from "@/lib/schemas/link-form"

import type { LinkFieldsProps, LinkOptionProps } from "./form-types"
import { OptionRow } from "./option-row"

export const SCHEDULE_FIELD_NAMES = ["start_at", "end_at", "click_limit", "fallback_url"] as const

export function ScheduleOption(props: LinkOptionProps): ReactElement {
  const { control } = props.form
  const summary = useWatch({
    control,
    name: ["start_at", "end_at", "click_limit"],
    compute: (values) => summarizeSchedule(...values),
  })
  return (
    <OptionRow
      {...props}
      icon={CalendarClock}
      label="Schedule and limit"
      summary={summary}
      fieldNames={[...SCHEDULE_FIELD_NAMES]}
    >
      <TimeFields form={props.form} />
      <FormTextField
        control={control}
        name="click_limit"
        label="Click limit"
        placeholder="No limit"
        hint="The link expires after this many clicks in total."
        keyboardType="number-pad"
      />
      <FormTextField
        {...URL_INPUT_PROPS}
        control={control}
        name="fallback_url"
        label="After it expires, go to"
        placeholder="Optional"
        hint="Without an address, visitors see that the link has expired."
      />
    </OptionRow>
  )
}

function TimeFields({ form }: LinkFieldsProps): ReactElement {
  const rules = { deps: "end_at" } as const
  const start = useController({ control: form.control, name: "start_at", rules })
  const end = useController({ control: form.control, name: "end_at" })
  const getNextHour = () => startOfHour(addHours(new Date(), 1))
  return (
    <>
      <DateTimeField
        label="Start"
        placeholder="Right away"
        value={start.field.value}
        onChange={start.field.onChange}
        getInitialDate={getNextHour}
        error={start.fieldState.error?.message}
      />
      <DateTimeField
        label="End"
        placeholder="Never"
        value={end.field.value}
        onChange={end.field.onChange}
        getInitialDate={() => addWeeks(start.field.value ?? getNextHour(), 1)}
        error={end.fieldState.error?.message}
      />
    </>
  )
}

function summarizeSchedule(startAt: string | null, endAt: string | null, limit: string): string {
  const start = startAt && formatDay(new Date(startAt))
  const end = endAt && formatDay(new Date(endAt))
  const period =
    start && end ? `${start} – ${end}` : start ? `From ${start}` : end && `Until ${end}`
  const clickLimit = parseCount(limit)
  const parts = [period, clickLimit > 0 && formatQuantity(clickLimit, "click")]
  return parts.filter(Boolean).join(", ") || "None"
}
