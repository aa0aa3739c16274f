import { zodResolver } from "@hookform/resolvers/zod"
import { useNavigation } from "@react-navigation/native"
import Link2 from "lucide-react-native/icons/link-2"
import type { ReactElement } from "react"
import { useController, useForm } from "react-hook-form"
import { Keyboard, View } from "react-native"
import { z } from "zod"

import { Button } from "@/components/ui/button"
import { Icon } from "@/components/ui/icon"
import { FieldError, Input, URL_INPUT_PROPS } from "@/components/ui/text-field"
import { useIsOnline } from "@/hooks/use-connectivity"
import { type Link, useCreateLink } from "@/hooks/use-links"
import { useServices } from "@/hooks/use-services"
import { useSubmitErrorHandler } from "@/hooks/use-submit-error-handler"
import { useToast } from "@/hooks/use-toast"
import { mergeClassNames } from "@/lib/class-names"
import { webUrlSchema } from "@/lib/schemas/fields"

const formSchema = z.object({ destination_url: webUrlSchema })

/** Shortens a pasted address and copies the short link, in one tap. */
export function ShortenField(): ReactElement {
  const navigation = useNavigation()
  const { clipboard } = useServices()
  const { showSuccess } = useToast()
  const isOnline = useIsOnline()
  const createLink = useCreateLink()
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { destination_url: "" },
    reValidateMode: "onSubmit",
  })
  const handleError = useSubmitErrorHandler(form)
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name: "destination_url" })

  async function copyLink(link: Link): Promise<void> {
    form.reset()
    Keyboard.dismiss()
    const outcome = await clipboard.writeText(link.short_url).then(
      () => "Copied",
      () => "Created",
    )
    showSuccess(`${outcome} /${link.slug}`, {
      label: "View",
      onPress: () => navigation.navigate("LinkDetail", { linkId: link.id }),
    })
  }

  const shortenUrl = form.handleSubmit((body) =>
    createLink.mutateAsync(body).then(copyLink, handleError),
  )

  return (
    <View className="gap-1.5">
      <View
        className={mergeClassNames(
          "flex-row items-center gap-2.5 rounded-2xl border-[1.5px] border-surface bg-surface p-1 pl-3.5",
          error && "border-destructive",
        )}
      >
        <Icon icon={Link2} size={18} color="muted-foreground" />
        <Input
          {...URL_INPUT_PROPS}
          ref={ref}
          aria-label="Long link"
          placeholder={isOnline ? "Paste a long link" : "You’re offline"}
          returnKeyType="go"
          value={value}
          onChangeText={(text) => {
            form.clearErrors()
            onChange(text)
          }}
          onSubmitEditing={() => !createLink.isPending && shortenUrl()}
        />
        <Button
          label="Shorten"
          size="small"
          className="rounded-lg px-4"
          disabled={!isOnline}
          isLoading={createLink.isPending}
          onPress={() => shortenUrl()}
        />
      </View>
      <FieldError message={error?.message} />
    </View>
  )
}
