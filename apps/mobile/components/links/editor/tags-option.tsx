import Tag from "lucide-react-native/icons/tag"
import { type ReactElement, useState } from "react"
import { useController } from "react-hook-form"
import { View } from "react-native"

import { Button } from "@/components/ui/button"
import { Chip } from "@/components/ui/chips"
import { TextField } from "@/components/ui/text-field"
import { useTags } from "@/hooks/use-links"
import { MAX_TAG_COUNT, MAX_TAG_LENGTH } from "@/lib/schemas/link-form"

import type { LinkOptionProps } from "./form-types"
import { OptionRow } from "./option-row"

export function TagsOption(props: LinkOptionProps): ReactElement {
  const { field } = useController({ control: props.form.control, name: "tags" })
  const [text, setText] = useState("")
  const selectedTags = field.value
  const knownTags = [...new Set([...useTags().map(({ name }) => name), ...selectedTags])]
  const typedTag = text.trim().replace(/^#+\s*/, "")
  const isFull = selectedTags.length >= MAX_TAG_COUNT

  function addTag(tag: string): void {
    if (!isFull && !selectedTags.includes(tag)) field.onChange([...selectedTags, tag])
    setText("")
  }

  function addTypedTag(): void {
    const knownTag = knownTags.find((tag) => tag.toLowerCase() === typedTag.toLowerCase())
    if (typedTag !== "") addTag(knownTag ?? typedTag)
  }

  function toggleTag(tag: string): void {
    if (selectedTags.includes(tag)) field.onChange(selectedTags.filter((item) => item !== tag))
    else addTag(tag)
  }

  return (
    <OptionRow
      {...props}
      icon={Tag}
      label="Tags"
      summary={selectedTags.join(", ") || "None"}
      onClose={() => {
        addTypedTag()
        props.onClose()
      }}
    >
      <TextField
        label="New tag"
        placeholder="spring-sale"
        hint={
          isFull
            ? `A link can have up to ${MAX_TAG_COUNT} tags.`
            : "Filter your list by tag. Only you see them."
        }
        value={text}
        onChangeText={setText}
        onSubmitEditing={addTypedTag}
        editable={!isFull}
        maxLength={MAX_TAG_LENGTH}
        autoCapitalize="none"
        returnKeyType="done"
        submitBehavior="submit"
        trailing={
          <Button
            label="Add"
            variant="link"
            size="small"
            disabled={typedTag === ""}
            onPress={addTypedTag}
          />
        }
      />
      <View className="flex-row flex-wrap gap-x-2">
        {knownTags
          .filter((tag) => tag.toLowerCase().includes(typedTag.toLowerCase()))
          .map((tag) => (
            <Chip
              key={tag}
              label={tag}
              isSelected={selectedTags.includes(tag)}
              onPress={() => toggleTag(tag)}
            />
          ))}
      </View>
    </OptionRow>
  )
}
