import { zodResolver } from "@hookform/resolvers/zod"
import EyeOff from "lucide-react-native/icons/eye-off"
import Forward from "lucide-react-native/icons/forward"
import { type ReactElement, useState } from "react"
import { Controller, useForm, useFormState } from "react-hook-form"
import { Keyboard } from "react-native"

import { PasswordRow } from "@/components/targets/password-row"
import { SlugField } from "@/components/targets/slug-field"
import { Button } from "@/components/ui/button"
import { DiscardGuard } from "@/components/ui/discard-guard"
import { ListGroup, Section, SwitchRow } from "@/components/ui/list"
import { ScreenFooter, ScreenScrollView } from "@/components/ui/screen"
import { useIsOnline } from "@/hooks/use-connectivity"
import type { Link } from "@/hooks/use-links"
import { useSubmitErrorHandler } from "@/hooks/use-submit-error-handler"
import { getLinkFormValues, type LinkFormOutput, linkFormSchema } from "@/lib/schemas/link-form"

import { CampaignOption } from "./campaign-option"
import { DestinationField } from "./destination-field"
import type { LinkFieldsProps, LinkOptionProps } from "./form-types"
import { RotationOption } from "./rotation-option"
import { SCHEDULE_FIELD_NAMES, ScheduleOption } from "./schedule-option"
import { TagsOption } from "./tags-option"
import { TargetingOption } from "./targeting-option"
import { TitleField } from "./title-field"

type SheetName = "schedule" | "targeting" | "rotation" | "campaign" | "tags"

type LinkFormProps = {
  /** The values to start from. `slug` is set only for a link that exists. */
  source: Partial<Link>
  submitLabel: string
  /** Rejects when the save fails. */
  onSubmit: (fields: LinkFormOutput) => Promise<void>
}

export function LinkForm({ source, submitLabel, onSubmit }: LinkFormProps): ReactElement {
  const form = useForm({
    resolver: zodResolver(linkFormSchema),
    defaultValues: getLinkFormValues(source),
  })
  const { control } = form
  const showSubmitError = useSubmitErrorHandler(form)
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null)

  function getOptionProps(name: SheetName): LinkOptionProps {
    return {
      form,
      isOpen: openSheet === name,
      onOpen: () => {
        Keyboard.dismiss()
        setOpenSheet(name)
      },
      onClose: () => setOpenSheet(null),
    }
  }

  function openFirstInvalidSheet(): void {
    const isInvalid = (name: keyof LinkFormOutput) => form.getFieldState(name).invalid
    // The form itself focuses these fields.
    if ((["destination_url", "slug", "title", "password"] as const).some(isInvalid)) return
    if (SCHEDULE_FIELD_NAMES.some(isInvalid)) setOpenSheet("schedule")
    else if (isInvalid("rules")) setOpenSheet("targeting")
    else if (isInvalid("rotation")) setOpenSheet("rotation")
  }

  const submitForm = form.handleSubmit(async (fields) => {
    try {
      await onSubmit(fields)
    } catch (error) {
      showSubmitError(error)
      openFirstInvalidSheet()
    }
  }, openFirstInvalidSheet)

  return (
    <>
      <ScreenScrollView>
        <DestinationField form={form} autoFocus={!source.destination_url} />
        <SlugField
          control={control}
          name="slug"
          label="Short link"
          savedSlug={source.slug}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus("title")}
        />
        <TitleField form={form} />
        <Section title="Options">
          <ListGroup>
            <ScheduleOption {...getOptionProps("schedule")} />
            <TargetingOption {...getOptionProps("targeting")} />
            <RotationOption {...getOptionProps("rotation")} />
            <CampaignOption {...getOptionProps("campaign")} />
            <TagsOption {...getOptionProps("tags")} />
            <PasswordRow
              control={control}
              name="password"
              hasSavedPassword={source.has_password ?? false}
            />
            <Controller
              control={control}
              name="sensitive"
              render={({ field }) => (
                <SwitchRow
                  icon={EyeOff}
                  label="Sensitive content"
                  description="Visitors see a warning first."
                  value={field.value}
                  onValueChange={field.onChange}
                />
              )}
            />
            <Controller
              control={control}
              name="forward_query"
              render={({ field }) => (
                <SwitchRow
                  icon={Forward}
                  label="Pass on parameters"
                  description="What follows a ? in the short link is added to the destination."
                  value={field.value}
                  onValueChange={field.onChange}
                />
              )}
            />
          </ListGroup>
        </Section>
      </ScreenScrollView>
      <ScreenFooter>
        <SubmitButton form={form} label={submitLabel} onPress={submitForm} />
      </ScreenFooter>
      <DiscardGuard control={control} />
    </>
  )
}

function SubmitButton({
  form,
  ...props
}: LinkFieldsProps & { label: string; onPress: () => void }): ReactElement {
  const isOnline = useIsOnline()
  const { isSubmitting } = useFormState({ control: form.control })
  return <Button className="flex-1" disabled={!isOnline} isLoading={isSubmitting} {...props} />
}
