import type { Control } from "react-hook-form"

import type { Field, FieldValues } from "@/lib/tools/fields"

export type FieldInputProps<F extends Field> = {
  control: Control<FieldValues>
  name: string
  field: F
}
