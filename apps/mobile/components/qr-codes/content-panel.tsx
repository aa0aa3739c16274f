import type { ComponentType, ReactElement } from "react"
import { useController } from "react-hook-form"

import { ChipGroup } from "@/components/ui/chips"
import { FormTextField } from "@/components/ui/text-field"
import { useQrForm } from "@/hooks/use-qr-form"
import type { QrTemplate } from "@/lib/qr/content"
import { MAX_NAME_LENGTH } from "@/lib/qr/form"

import {
  EmailFields,
  EventFields,
  LocationFields,
  PhoneFields,
  PlainTextFields,
  SmsFields,
  VcardFields,
  WifiFields,
} from "./template-fields"
import { TEMPLATES } from "./templates"
import { UrlFields } from "./url-fields"

const TEMPLATE_OPTIONS = Object.entries(TEMPLATES).map(([template, { label }]) => ({
  value: template as QrTemplate,
  label,
}))

const TEMPLATE_FIELDS: Record<QrTemplate, ComponentType> = {
  url: UrlFields,
  wifi: WifiFields,
  vcard: VcardFields,
  text: PlainTextFields,
  event: EventFields,
  location: LocationFields,
  email: EmailFields,
  sms: SmsFields,
  phone: PhoneFields,
}

export function ContentPanel(): ReactElement {
  const { control, clearErrors } = useQrForm()
  const { field } = useController({ control, name: "template" })
  const TemplateFields = TEMPLATE_FIELDS[field.value]
  return (
    <>
      <ChipGroup
        options={TEMPLATE_OPTIONS}
        value={field.value}
        onChange={(template) => {
          field.onChange(template)
          clearErrors()
        }}
      />
      <TemplateFields />
      <FormTextField
        control={control}
        name="name"
        label="Name in your list"
        placeholder="Optional"
        maxLength={MAX_NAME_LENGTH}
      />
    </>
  )
}
