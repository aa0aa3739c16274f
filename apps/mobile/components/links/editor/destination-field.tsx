import ClipboardPaste from "lucide-react-native/icons/clipboard-paste"
import type { ReactElement } from "react"
import { useWatch } from "react-hook-form"

import { IconButton } from "@/components/ui/button"
import { FormTextField, URL_INPUT_PROPS } from "@/components/ui/text-field"
import { useServices } from "@/hooks/use-services"
import { useToast } from "@/hooks/use-toast"
import { findWebUrl } from "@/lib/links/find-web-url"
import { webUrlSchema } from "@/lib/schemas/fields"

import type { LinkFieldsProps } from "./form-types"

export function DestinationField({
  form,
  autoFocus,
}: LinkFieldsProps & { autoFocus: boolean }): ReactElement {
  const { clipboard } = useServices()
  const { showError } = useToast()
  const hasRotation = useWatch({
    control: form.control,
    name: "rotation",
    compute: (entries) => entries.length > 0,
  })

  async function pasteAddress(): Promise<void> {
    const text = await clipboard.readText()
    const url = findWebUrl(text) ?? webUrlSchema.safeParse(text).data
    if (url) form.setValue("destination_url", url, { shouldDirty: true, shouldValidate: true })
    else showError("Copy a web address first.")
  }

  return (
    <FormTextField
      {...URL_INPUT_PROPS}
      control={form.control}
      name="destination_url"
      label="Destination"
      placeholder="https://example.org/long-address"
      hint={hasRotation ? "Not used while A/B rotation is on." : undefined}
      autoFocus={autoFocus}
      returnKeyType="next"
      submitBehavior="submit"
      onSubmitEditing={() => form.setFocus("slug")}
      trailing={
        <IconButton
          label="Paste"
          icon={ClipboardPaste}
          size={20}
          color="muted-foreground"
          onPress={() => pasteAddress().catch(showError)}
        />
      }
    />
  )
}
