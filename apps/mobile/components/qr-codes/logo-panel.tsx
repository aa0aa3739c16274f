import type { ReactElement } from "react"
import { useController } from "react-hook-form"

import { ImageUploadField } from "@/components/media/image-upload-field"
import { ListGroup } from "@/components/ui/list"
import { useQrForm } from "@/hooks/use-qr-form"

import { ErrorCorrectionRow } from "./color-panel"

export function LogoPanel(): ReactElement {
  const { field } = useController({ control: useQrForm().control, name: "logo" })
  return (
    <>
      <ImageUploadField
        label="Logo"
        kind="logo"
        value={field.value}
        onChange={field.onChange}
        hint="A simple, square picture works best."
      />
      <ListGroup>
        <ErrorCorrectionRow />
      </ListGroup>
    </>
  )
}
