// The form of each template, except the website's.
import { addHours } from "date-fns/addHours"
import { startOfHour } from "date-fns/startOfHour"
import EyeOff from "lucide-react-native/icons/eye-off"
import type { ReactElement } from "react"
import { useController } from "react-hook-form"
import { Platform, View } from "react-native"

import { DateTimeField } from "@/components/ui/date-time-field"
import { ListGroup, SwitchRow } from "@/components/ui/list"
import { SegmentedControl } from "@/components/ui/segmented-control"
import {
  FieldLabel,
  FormTextField,
  type TextFieldProps,
  URL_INPUT_PROPS,
} from "@/components/ui/text-field"
import { useQrForm } from "@/hooks/use-qr-form"
import type { QrDraft } from "@/lib/qr/content"

const VERBATIM_INPUT_PROPS = { autoCapitalize: "none", autoCorrect: false } as const
const PHONE_INPUT_PROPS = { keyboardType: "phone-pad", autoComplete: "tel" } as const
const EMAIL_INPUT_PROPS = {
  ...VERBATIM_INPUT_PROPS,
  keyboardType: "email-address",
  autoComplete: "email",
} as const
// iOS's decimal pad has no minus sign.
const COORDINATE_INPUT_PROPS = {
  keyboardType: Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric",
  className: "flex-1",
} as const

const SECURITY_OPTIONS = [
  { value: "WPA", label: "WPA" },
  { value: "WEP", label: "WEP" },
  { value: "nopass", label: "None" },
] as const

export function PayloadField({
  name,
  ...props
}: TextFieldProps & { name: keyof QrDraft }): ReactElement {
  return <FormTextField control={useQrForm().control} name={`payload.${name}`} {...props} />
}

export function PlainTextFields(): ReactElement {
  return (
    <PayloadField name="text" label="Text" placeholder="What people see when they scan" multiline />
  )
}

export function VcardFields(): ReactElement {
  return (
    <>
      <View className="flex-row gap-3">
        <PayloadField
          name="first_name"
          label="First name"
          autoComplete="given-name"
          autoCapitalize="words"
          className="flex-1"
        />
        <PayloadField
          name="last_name"
          label="Last name"
          autoComplete="family-name"
          autoCapitalize="words"
          className="flex-1"
        />
      </View>
      <PayloadField name="phone" label="Phone number" {...PHONE_INPUT_PROPS} />
      <PayloadField name="email" label="Email address" {...EMAIL_INPUT_PROPS} />
      <PayloadField name="organization" label="Company" autoCapitalize="words" />
      <PayloadField name="job_title" label="Job title" />
      <PayloadField name="website" label="Website" {...URL_INPUT_PROPS} />
      <PayloadField name="address" label="Postal address" autoComplete="street-address" />
      <PayloadField name="note" label="Note" multiline />
    </>
  )
}

export function WifiFields(): ReactElement {
  const { control } = useQrForm()
  const { field: security } = useController({ control, name: "payload.security_type" })
  const { field: isHidden } = useController({ control, name: "payload.is_hidden" })
  return (
    <>
      <PayloadField name="ssid" label="Network name" {...VERBATIM_INPUT_PROPS} />
      {security.value !== "nopass" && (
        <PayloadField
          name="password"
          label="Password"
          hint="Anyone who scans the code can read it."
          autoComplete="off"
          // Any other iOS keyboard types ’ for ' and — for --, which changes the password.
          keyboardType="ascii-capable"
          {...VERBATIM_INPUT_PROPS}
        />
      )}
      <View className="gap-1.5">
        <FieldLabel>Security</FieldLabel>
        <SegmentedControl
          options={SECURITY_OPTIONS}
          value={security.value}
          onChange={security.onChange}
        />
      </View>
      <ListGroup>
        <SwitchRow
          icon={EyeOff}
          label="Hidden network"
          value={isHidden.value}
          onValueChange={isHidden.onChange}
        />
      </ListGroup>
    </>
  )
}

export function EventFields(): ReactElement {
  const { control } = useQrForm()
  const start = useController({ control, name: "payload.start_at" })
  const end = useController({ control, name: "payload.end_at" })
  const getNextHour = () => addHours(startOfHour(new Date()), 1)
  return (
    <>
      <PayloadField name="title" label="Event title" />
      <DateTimeField
        label="Start"
        isRequired
        value={start.field.value}
        onChange={start.field.onChange}
        getInitialDate={getNextHour}
        error={start.fieldState.error?.message}
      />
      <DateTimeField
        label="End"
        isRequired
        value={end.field.value}
        onChange={end.field.onChange}
        getInitialDate={() => addHours(start.field.value ?? getNextHour(), 1)}
        error={end.fieldState.error?.message}
      />
      <PayloadField name="location" label="Place" placeholder="Optional" />
      <PayloadField name="description" label="Description" placeholder="Optional" multiline />
    </>
  )
}

export function LocationFields(): ReactElement {
  return (
    <View className="flex-row gap-3">
      <PayloadField
        name="latitude"
        label="Latitude"
        placeholder="48.8584"
        {...COORDINATE_INPUT_PROPS}
      />
      <PayloadField
        name="longitude"
        label="Longitude"
        placeholder="2.2945"
        {...COORDINATE_INPUT_PROPS}
      />
    </View>
  )
}

export function EmailFields(): ReactElement {
  return (
    <>
      <PayloadField name="email" label="Email address" {...EMAIL_INPUT_PROPS} />
      <PayloadField name="subject" label="Subject" placeholder="Optional" />
      <PayloadField name="body" label="Message" placeholder="Optional" multiline />
    </>
  )
}

export function SmsFields(): ReactElement {
  return (
    <>
      <PhoneFields />
      <PayloadField name="message" label="Message" placeholder="Optional" multiline />
    </>
  )
}

export function PhoneFields(): ReactElement {
  return (
    <PayloadField
      name="phone"
      label="Phone number"
      placeholder="+44 20 7946 0000"
      {...PHONE_INPUT_PROPS}
    />
  )
}
