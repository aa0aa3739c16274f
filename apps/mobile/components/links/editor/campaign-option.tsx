import Megaphone from "lucide-react-native/icons/megaphone"
import { type ReactElement, useState } from "react"
import { useWatch } from "react-hook-form"

import { Button } from "@/components/ui/button"
import { Text } from "@/components/ui/text"
import { TextField } from "@/components/ui/text-field"
import { formatQuantity } from "@/lib/format"
import type { LinkFormValues } from "@/lib/schemas/link-form"
import { applyUtmParameters, readUtmParameters, UTM_FIELDS, type UtmParameters } from "@/lib/utm"

import type { LinkFieldsProps, LinkOptionProps } from "./form-types"
import { OptionRow } from "./option-row"

/** Edits the UTM parameters in the link's addresses. They are stored nowhere else. */
export function CampaignOption(props: LinkOptionProps): ReactElement {
  const { form } = props
  const { hasDestination, summary, untaggedCount } = useWatch({
    control: form.control,
    compute: inspectCampaign,
  })
  const untaggedText = formatQuantity(untaggedCount, "other address", "other addresses")
  return (
    <OptionRow
      {...props}
      icon={Megaphone}
      label="Campaign (UTM)"
      summary={summary}
      note={untaggedCount > 0 ? `Missing on ${untaggedText}` : undefined}
    >
      <Text variant="muted">
        {hasDestination
          ? "These go into the destination and every rule and A/B address, so that your site’s analytics can tell where visitors came from."
          : "Enter a destination first. Campaign details are added to its address."}
      </Text>
      {untaggedCount > 0 && (
        <Button
          label={`Add to ${untaggedText}`}
          variant="secondary"
          onPress={() =>
            applyToAddresses(form, readUtmParameters(form.getValues("destination_url")))
          }
        />
      )}
      {hasDestination &&
        UTM_FIELDS.map((field) => <UtmField key={field.name} form={form} field={field} />)}
    </OptionRow>
  )
}

/** Holds its own text, because the address stores the value trimmed. */
function UtmField({
  form,
  field: { name, label, example },
}: LinkFieldsProps & { field: (typeof UTM_FIELDS)[number] }): ReactElement {
  const [text, setText] = useState(() => readUtmParameters(form.getValues("destination_url"))[name])
  return (
    <TextField
      label={label}
      placeholder={example}
      autoCapitalize="none"
      autoCorrect={false}
      value={text}
      onChangeText={(value) => {
        setText(value)
        applyToAddresses(form, { [name]: value })
      }}
    />
  )
}

function listAddresses({ destination_url, rules, rotation }: LinkFormValues) {
  return [
    { path: "destination_url" as const, url: destination_url },
    ...rules.map(({ url }, index) => ({ path: `rules.${index}.url` as const, url })),
    ...rotation.map(({ url }, index) => ({ path: `rotation.${index}.url` as const, url })),
  ].filter(({ url }) => url.trim() !== "")
}

function applyToAddresses(form: LinkFieldsProps["form"], parameters: Partial<UtmParameters>): void {
  for (const { path, url } of listAddresses(form.getValues())) {
    form.setValue(path, applyUtmParameters(url.trim(), parameters), { shouldDirty: true })
  }
}

function inspectCampaign(values: LinkFormValues) {
  const listValues = (url: string) => Object.values(readUtmParameters(url)).filter(Boolean)
  const campaignValues = listValues(values.destination_url)
  const untagged = listAddresses(values).filter(({ url }) => listValues(url).length === 0)
  return {
    hasDestination: values.destination_url.trim() !== "",
    summary: campaignValues.join(", ") || "None",
    untaggedCount: campaignValues.length > 0 ? untagged.length : 0,
  }
}
