import type { ReactElement } from "react"

import { FormTextField, type TextFieldProps, URL_INPUT_PROPS } from "@/components/ui/text-field"
import type { BlockData } from "@/lib/pages/block-schema"

import type { BlockFieldsProps } from "./props"

const OPTIONAL_FIELDS: (TextFieldProps & { field: keyof BlockData<"contact"> })[] = [
  { field: "phone", label: "Phone", keyboardType: "phone-pad", autoComplete: "tel" },
  {
    field: "email",
    label: "Email",
    keyboardType: "email-address",
    autoComplete: "email",
    autoCapitalize: "none",
    autoCorrect: false,
  },
  { field: "job_title", label: "Job title", textContentType: "jobTitle" },
  { field: "organization", label: "Company", textContentType: "organizationName" },
  { field: "website", label: "Website", ...URL_INPUT_PROPS },
  { field: "address", label: "Address", autoComplete: "street-address" },
]

export function ContactFields({ control, name, isNew }: BlockFieldsProps): ReactElement {
  return (
    <>
      <FormTextField
        control={control}
        name={`${name}.name`}
        label="Name"
        hint="Visitors get a “Save contact” button for these details."
        autoComplete="name"
        autoCapitalize="words"
        autoFocus={isNew}
      />
      {OPTIONAL_FIELDS.map(({ field, ...props }) => (
        <FormTextField
          key={field}
          control={control}
          name={`${name}.${field}`}
          placeholder="Optional"
          {...props}
        />
      ))}
    </>
  )
}
