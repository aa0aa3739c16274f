import Plus from "lucide-react-native/icons/plus"
import Split from "lucide-react-native/icons/split"
import X from "lucide-react-native/icons/x"
import type { ReactElement } from "react"
import { useController, useFieldArray, useWatch } from "react-hook-form"
import { View } from "react-native"

import { Button, IconButton } from "@/components/ui/button"
import { Text } from "@/components/ui/text"
import { FieldError, FormTextField, Input, URL_INPUT_PROPS } from "@/components/ui/text-field"
import { getPercentages, getVariantLetter } from "@/lib/links/rotation"
import { MAX_ROTATION_LENGTH, MIN_ROTATION_LENGTH, parseCount } from "@/lib/schemas/link-form"

import type { LinkFieldsProps, LinkOptionProps } from "./form-types"
import { OptionRow } from "./option-row"

const DEFAULT_WEIGHT = "50"

export function RotationOption(props: LinkOptionProps): ReactElement {
  const percentages = usePercentages(props)
  return (
    <OptionRow
      {...props}
      icon={Split}
      label="A/B rotation"
      summary={percentages.join(" / ") || "Off"}
      fieldNames={["rotation"]}
    >
      <Text variant="muted">
        Split visitors between destinations. A higher weight gets a larger share.
      </Text>
      <RotationFields form={props.form} percentages={percentages} />
    </OptionRow>
  )
}

function usePercentages({ form }: LinkFieldsProps): number[] {
  return useWatch({
    control: form.control,
    name: "rotation",
    compute: (entries) => getPercentages(entries.map(({ weight }) => parseCount(weight))),
  })
}

function RotationFields({
  form,
  percentages,
}: LinkFieldsProps & { percentages: number[] }): ReactElement {
  const { fields, append, remove } = useFieldArray({ control: form.control, name: "rotation" })
  const blankEntry = { url: "", weight: DEFAULT_WEIGHT }

  if (fields.length === 0) {
    const startRotation = () =>
      append([{ ...blankEntry, url: form.getValues("destination_url") }, blankEntry], {
        focusName: "rotation.1.url",
      })
    return <Button label="Add a second destination" icon={Plus} onPress={startRotation} />
  }
  return (
    <>
      {fields.map(({ id }, index) => (
        <VariantCard
          key={id}
          form={form}
          index={index}
          percentage={percentages[index] ?? 0}
          onRemove={fields.length > MIN_ROTATION_LENGTH ? () => remove(index) : undefined}
        />
      ))}
      <View className="gap-1">
        <Button
          label="Add a destination"
          icon={Plus}
          variant="secondary"
          disabled={fields.length >= MAX_ROTATION_LENGTH}
          onPress={() => append(blankEntry)}
        />
        <Button label="Turn rotation off" variant="link" size="small" onPress={() => remove()} />
      </View>
    </>
  )
}

type VariantCardProps = LinkFieldsProps & {
  index: number
  percentage: number
  onRemove?: () => void
}

function VariantCard({ form, index, percentage, onRemove }: VariantCardProps): ReactElement {
  const letter = getVariantLetter(index)
  const { field, fieldState } = useController({
    control: form.control,
    name: `rotation.${index}.weight`,
  })
  return (
    <View className="gap-2 rounded-2xl bg-surface p-3">
      <FormTextField
        {...URL_INPUT_PROPS}
        control={form.control}
        name={`rotation.${index}.url`}
        label={`Destination ${letter}`}
        placeholder="https://example.org/variant"
        trailing={
          onRemove && (
            <IconButton
              label={`Remove ${letter}`}
              icon={X}
              size={18}
              color="muted-foreground"
              onPress={onRemove}
            />
          )
        }
      />
      <View className="flex-row items-center gap-3">
        <Text variant="caption" className="font-medium">
          Weight
        </Text>
        <View className="w-16 flex-row rounded-lg border-[1.5px] border-border bg-background">
          <Input
            aria-label={`Weight of ${letter}`}
            value={field.value}
            onChangeText={field.onChange}
            keyboardType="number-pad"
            maxLength={3}
            selectTextOnFocus
            className="text-center tabular-nums"
          />
        </View>
        <View aria-hidden className="h-2 flex-1 overflow-hidden rounded-full bg-surface-raised">
          <View className="h-2 rounded-full bg-accent" style={{ width: `${percentage}%` }} />
        </View>
        <Text className="min-w-11 text-right font-semibold tabular-nums">{percentage}%</Text>
      </View>
      <FieldError message={fieldState.error?.message} />
    </View>
  )
}
