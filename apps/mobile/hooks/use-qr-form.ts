import { useFormContext, type UseFormReturn } from "react-hook-form"

import type { QrFormValues, QrSubmission } from "@/lib/qr/form"

type QrForm = UseFormReturn<QrFormValues, unknown, QrSubmission>

/** The editor's form. `changeValues` sets several fields as if the user had edited them. */
export function useQrForm(): QrForm & { changeValues: (values: Partial<QrFormValues>) => void } {
  const form = useFormContext<QrFormValues, unknown, QrSubmission>()
  function changeValues(values: Partial<QrFormValues>): void {
    for (const [name, value] of Object.entries(values)) {
      form.setValue(name as keyof QrFormValues, value, { shouldDirty: true })
    }
  }
  return { ...form, changeValues }
}
