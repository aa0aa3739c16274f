import Check from "lucide-react-native/icons/check"
import type { ReactElement } from "react"

import type { Option } from "./chips"
import { Icon } from "./icon"
import { ListGroup, ListRow } from "./list"
import { Sheet } from "./sheet"

type OptionSheetProps<Value> = {
  title: string
  isOpen: boolean
  onClose: () => void
  options: readonly (Option<Value> & { description?: string })[]
  value: Value
  onChange: (value: Value) => void
}

/** A sheet that chooses one of a few options, and closes on the choice. */
export function OptionSheet<Value>({
  options,
  value,
  onChange,
  ...sheet
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet {...sheet}>
      <ListGroup>
        {options.map((option) => (
          <ListRow
            key={option.label}
            label={option.label}
            description={option.description}
            isSelected={option.value === value}
            trailing={option.value === value ? <Icon icon={Check} color="accent" /> : null}
            onPress={() => {
              onChange(option.value)
              sheet.onClose()
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  )
}
