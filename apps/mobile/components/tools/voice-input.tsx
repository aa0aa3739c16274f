import { FlashList } from "@shopify/flash-list"
import Check from "lucide-react-native/icons/check"
import { type ReactElement, useState } from "react"
import { useController } from "react-hook-form"

import { Icon } from "@/components/ui/icon"
import { ListGroup, ListRow } from "@/components/ui/list"
import { SearchField } from "@/components/ui/search-field"
import { Sheet } from "@/components/ui/sheet"
import { Text } from "@/components/ui/text"
import { useVoices } from "@/hooks/use-speech"
import { getLanguageName } from "@/lib/countries-and-languages"
import type { VoiceField } from "@/lib/tools/fields"
import type { Voice } from "@/services/speech"

import type { FieldInputProps } from "./field-input-props"

type VoiceOption = { value: string; label: string; description: string }

const DEFAULT_OPTION = { value: "", label: "Default", description: "Your phone’s own voice" }

export function VoiceInput({
  field: { label },
  ...controller
}: FieldInputProps<VoiceField>): ReactElement {
  const { value, onChange } = useController(controller).field
  const [isOpen, setIsOpen] = useState(false)
  const options = listOptions(useVoices().data ?? [])
  const selectedOption = options.find((option) => option.value === value) ?? DEFAULT_OPTION

  return (
    <>
      <ListGroup>
        <ListRow label={label} value={selectedOption.label} onPress={() => setIsOpen(true)} />
      </ListGroup>
      <Sheet title={label} isFullHeight isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <VoiceList
          options={options}
          value={selectedOption.value}
          onChange={(identifier) => {
            onChange(identifier)
            setIsOpen(false)
          }}
        />
      </Sheet>
    </>
  )
}

// A phone can have several hundred voices.
function VoiceList({
  options,
  value,
  onChange,
}: {
  options: VoiceOption[]
  value: string
  onChange: (value: string) => void
}): ReactElement {
  const [search, setSearch] = useState("")
  const matches = options.filter(({ label, description }) =>
    `${label} ${description}`.toLowerCase().includes(search.toLowerCase()),
  )
  return (
    <>
      <SearchField placeholder="Search by name or language" onSearch={setSearch} />
      <FlashList
        data={matches}
        keyExtractor={(option) => option.value}
        keyboardShouldPersistTaps="handled"
        style={{ marginHorizontal: -16 }}
        ListEmptyComponent={
          <Text variant="muted" className="p-8 text-center">
            No matching voices
          </Text>
        }
        renderItem={({ item }) => (
          <ListRow
            label={item.label}
            description={item.description}
            isSelected={item.value === value}
            trailing={item.value === value ? <Icon icon={Check} color="accent" /> : null}
            onPress={() => onChange(item.value)}
          />
        )}
      />
    </>
  )
}

function listOptions(voices: Voice[]): VoiceOption[] {
  const options = voices.map(({ identifier, name, language }) => ({
    value: identifier,
    label: name,
    description: `${getLanguageName(language.split(/[-_]/)[0]!)} (${language})`,
  }))
  options.sort((first, second) => (first.description < second.description ? -1 : 1))
  return [DEFAULT_OPTION, ...options]
}
