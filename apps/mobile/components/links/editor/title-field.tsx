import type { ReactElement } from "react"
import { useWatch } from "react-hook-form"

import { Button } from "@/components/ui/button"
import { FormTextField } from "@/components/ui/text-field"
import { useTitleSuggestion } from "@/hooks/use-title-suggestion"

import type { LinkFieldsProps } from "./form-types"

/** While it is blank, offers the destination page's own title. */
export function TitleField({ form }: LinkFieldsProps): ReactElement {
  const { control } = form
  const [destinationText, title] = useWatch({ control, name: ["destination_url", "title"] })
  const suggestion = useTitleSuggestion(destinationText, title === "")
  return (
    <FormTextField
      control={control}
      name="title"
      label="Title"
      placeholder={suggestion ?? "Optional"}
      returnKeyType="done"
      trailing={
        suggestion && (
          <Button
            label="Use"
            aria-label={`Use “${suggestion}”`}
            variant="link"
            size="small"
            onPress={() => form.setValue("title", suggestion, { shouldDirty: true })}
          />
        )
      }
    />
  )
}
