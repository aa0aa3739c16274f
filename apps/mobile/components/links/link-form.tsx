import { zodResolver } from "@hookform/resolvers/zod"
import type { ReactElement } from "react"
import { useForm } from "react-hook-form"

import { Button } from "@/components/ui/button"
import { DiscardGuard } from "@/components/ui/discard-guard"
import { ScreenFooter, ScreenScrollView } from "@/components/ui/screen"
import { FormTextField, URL_INPUT_PROPS } from "@/components/ui/text-field"
import { useConfig } from "@/hooks/use-config"
import { useIsOnline } from "@/hooks/use-connectivity"
import { type Link, useCreateLink, useUpdateLink } from "@/hooks/use-links"
import { useSubmitErrorHandler } from "@/hooks/use-submit-error-handler"
import { useToast } from "@/hooks/use-toast"
import { linkFormSchema } from "@/lib/schemas/link-form"

export function LinkForm({
  link,
  onSaved,
}: {
  link?: Link
  onSaved: (link: Link) => void
}): ReactElement {
  const config = useConfig()
  const isOnline = useIsOnline()
  const { showSuccess } = useToast()
  const createLink = useCreateLink()
  const updateLink = useUpdateLink()
  const form = useForm({
    resolver: zodResolver(linkFormSchema),
    defaultValues: {
      destination_url: link?.destination_url ?? "",
      slug: link?.slug ?? "",
      title: link?.title ?? "",
    },
  })
  const showSubmitError = useSubmitErrorHandler(form)

  const saveLink = form.handleSubmit(async (values) => {
    try {
      const savedLink = link
        ? await updateLink.mutateAsync({ ...values, id: link.id, slug: values.slug ?? link.slug })
        : await createLink.mutateAsync(values)
      showSuccess(link ? "Link saved" : "Link created")
      onSaved(savedLink)
    } catch (error) {
      showSubmitError(error)
    }
  })

  return (
    <>
      <ScreenScrollView>
        <FormTextField
          {...URL_INPUT_PROPS}
          control={form.control}
          name="destination_url"
          label="Destination"
          placeholder="https://example.org/long-address"
          autoFocus={!link}
        />
        <FormTextField
          control={form.control}
          name="slug"
          label="Short link"
          prefix={config && `${config.short_domain}/`}
          placeholder="random"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <FormTextField control={form.control} name="title" label="Title" placeholder="Optional" />
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label={link ? "Save" : "Create link"}
          className="flex-1"
          disabled={!isOnline}
          isLoading={form.formState.isSubmitting}
          onPress={saveLink}
        />
      </ScreenFooter>
      <DiscardGuard control={form.control} />
    </>
  )
}
