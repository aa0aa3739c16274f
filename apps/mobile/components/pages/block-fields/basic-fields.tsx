import type { ReactElement } from "react"

import { Text } from "@/components/ui/text"
import { FormTextField, URL_INPUT_PROPS } from "@/components/ui/text-field"

import { PageImageField } from "../page-image-field"
import type { BlockFieldsProps } from "./props"

export function HeadingFields({ control, name, isNew }: BlockFieldsProps): ReactElement {
  return (
    <FormTextField
      control={control}
      name={`${name}.text`}
      label="Heading"
      placeholder="Upcoming shows"
      autoFocus={isNew}
      returnKeyType="done"
    />
  )
}

export function TextFields({ control, name, isNew }: BlockFieldsProps): ReactElement {
  return (
    <FormTextField
      control={control}
      name={`${name}.text`}
      label="Text"
      placeholder="What should visitors know?"
      autoFocus={isNew}
      multiline
    />
  )
}

export function LinkButtonFields({ control, name, isNew }: BlockFieldsProps): ReactElement {
  return (
    <>
      <FormTextField
        control={control}
        name={`${name}.label`}
        label="Label"
        placeholder="Visit my shop"
        autoFocus={isNew}
      />
      <FormTextField
        {...URL_INPUT_PROPS}
        control={control}
        name={`${name}.url`}
        label="Web address"
        placeholder="example.org/shop"
        returnKeyType="done"
      />
    </>
  )
}

export function ImageFields({ control, name }: BlockFieldsProps): ReactElement {
  return (
    <>
      <PageImageField control={control} name={`${name}.path`} label="Image" kind="block" />
      <FormTextField
        control={control}
        name={`${name}.alt`}
        label="Description"
        placeholder="Optional"
        hint="Read aloud to people who can’t see the image."
      />
      <FormTextField
        {...URL_INPUT_PROPS}
        control={control}
        name={`${name}.url`}
        label="Opens when tapped"
        placeholder="Optional web address"
        returnKeyType="done"
      />
    </>
  )
}

export function DividerFields(): ReactElement {
  return <Text variant="muted">A thin line that separates the blocks above and below it.</Text>
}
