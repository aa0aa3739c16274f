import CircleX from "lucide-react-native/icons/circle-x"
import Search from "lucide-react-native/icons/search"
import { type ReactElement, useState } from "react"
import { View } from "react-native"
import { useDebouncedCallback } from "use-debounce"

import { IconButton } from "./button"
import { Icon } from "./icon"
import { Input } from "./text-field"

type SearchFieldProps = {
  placeholder: string
  onSearch: (text: string) => void
  debounceMilliseconds?: number
}

/** Holds its own text, so that a keystroke does not render the list under it. */
export function SearchField({
  placeholder,
  onSearch,
  debounceMilliseconds = 250,
}: SearchFieldProps): ReactElement {
  const [text, setText] = useState("")
  const scheduleSearch = useDebouncedCallback(onSearch, debounceMilliseconds)

  function changeText(value: string): void {
    setText(value)
    scheduleSearch(value.trim())
  }

  return (
    <View className="min-h-12 flex-row items-center gap-2.5 rounded-lg bg-surface pl-3.5">
      <Icon icon={Search} color="muted-foreground" />
      <Input
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={text}
        onChangeText={changeText}
        maxLength={200}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
      />
      {text !== "" && (
        <IconButton
          label="Clear search"
          icon={CircleX}
          size={18}
          color="muted-foreground"
          onPress={() => changeText("")}
        />
      )}
    </View>
  )
}
