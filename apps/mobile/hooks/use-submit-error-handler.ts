import { type FieldValues, get, type Path, type UseFormReturn } from "react-hook-form"

import { ApiError } from "@/services/api/api-error"

import { useToast } from "./use-toast"

/** Shows a failed save: the server's field errors under their fields, anything else as a toast. */
export function useSubmitErrorHandler<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, "getValues" | "setError">,
): (error: unknown) => void {
  const { showError } = useToast()
  return (error) => {
    const fieldErrors = Object.entries(error instanceof ApiError ? error.fieldErrors : {}).filter(
      ([path]) => get(form.getValues(), path) !== undefined,
    )
    if (fieldErrors.length === 0) showError(error)
    fieldErrors.forEach(([path, [message]], index) =>
      form.setError(path as Path<Values>, { message }, { shouldFocus: index === 0 }),
    )
  }
}
