import { FlashList } from "@shopify/flash-list"
import Check from "lucide-react-native/icons/check"
import SearchX from "lucide-react-native/icons/search-x"
import { type ReactElement, useState } from "react"
import { View } from "react-native"

import { EmptyState } from "@/components/ui/empty-state"
import { Icon } from "@/components/ui/icon"
import { ListRow } from "@/components/ui/list"
import { SearchField } from "@/components/ui/search-field"
import { Sheet } from "@/components/ui/sheet"
import { listCountries, listLanguages, searchNamedCodes } from "@/lib/countries-and-languages"

const PICKERS = {
  country: { title: "Country", placeholder: "Search countries", listItems: listCountries },
  language: { title: "Language", placeholder: "Search languages", listItems: listLanguages },
}

type NamedCodeListProps = {
  kind: keyof typeof PICKERS
  value: string | null
  onChange: (value: string) => void
}

/** A searchable sheet that chooses a country or a language, and closes on the choice. */
export function NamedCodeSheet({
  isOpen,
  onClose,
  onChange,
  ...list
}: NamedCodeListProps & { isOpen: boolean; onClose: () => void }): ReactElement {
  return (
    <Sheet
      isFullHeight
      title={PICKERS[list.kind].title}
      closeLabel="Cancel"
      isOpen={isOpen}
      onClose={onClose}
    >
      <NamedCodeList
        {...list}
        onChange={(value) => {
          onChange(value)
          onClose()
        }}
      />
    </Sheet>
  )
}

function NamedCodeList({ kind, value, onChange }: NamedCodeListProps): ReactElement {
  const { placeholder, listItems } = PICKERS[kind]
  const [items] = useState(listItems)
  const [search, setSearch] = useState("")
  return (
    <>
      <SearchField placeholder={placeholder} debounceMilliseconds={50} onSearch={setSearch} />
      <View className="-mx-4 flex-1">
        <FlashList
          data={searchNamedCodes(items, search)}
          keyExtractor={(item) => item.value}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          ListEmptyComponent={
            <EmptyState icon={SearchX} title="No match" message="Check the spelling." />
          }
          renderItem={({ item }) => (
            <ListRow
              label={item.label}
              value={item.nativeName === item.label ? undefined : item.nativeName}
              isSelected={item.value === value}
              trailing={item.value === value ? <Icon icon={Check} color="accent" /> : null}
              onPress={() => onChange(item.value)}
            />
          )}
        />
      </View>
    </>
  )
}
