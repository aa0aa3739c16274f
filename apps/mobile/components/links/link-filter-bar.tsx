import Tag from "lucide-react-native/icons/tag"
import { type ReactElement, useState } from "react"
import { View } from "react-native"

import { IconButton } from "@/components/ui/button"
import { ChipGroup, type Option } from "@/components/ui/chips"
import { OptionSheet } from "@/components/ui/option-sheet"
import { SearchField } from "@/components/ui/search-field"
import { type LinkFilters, useTags } from "@/hooks/use-links"
import { mergeClassNames } from "@/lib/class-names"
import { formatQuantity } from "@/lib/format"

const STATUS_OPTIONS: Option<LinkFilters["status"]>[] = [
  { value: undefined, label: "All" },
  { value: "active", label: "Active" },
  { value: "scheduled", label: "Scheduled" },
  { value: "expired", label: "Expired" },
  { value: "disabled", label: "Disabled" },
]

type LinkFilterBarProps = { filters: LinkFilters; onChange: (changes: LinkFilters) => void }

export function LinkFilterBar({ filters, onChange }: LinkFilterBarProps): ReactElement {
  const tags = useTags()
  const [isTagSheetOpen, setIsTagSheetOpen] = useState(false)
  const tagOptions = tags.map(({ name, link_count }) => ({
    value: name,
    label: `#${name}`,
    description: formatQuantity(link_count, "link"),
  }))
  return (
    <View className="gap-1.5 px-4 pb-1">
      <View className="flex-row gap-2">
        <View className="flex-1">
          <SearchField
            placeholder={filters.tag ? `Search in #${filters.tag}` : "Search links"}
            onSearch={(search) => onChange({ search: search || undefined })}
          />
        </View>
        {(tags.length > 0 || filters.tag) && (
          <IconButton
            label="Filter by tag"
            aria-selected={Boolean(filters.tag)}
            icon={Tag}
            size={20}
            color={filters.tag ? "primary-foreground" : "muted-foreground"}
            className={mergeClassNames(
              "size-12 rounded-lg",
              filters.tag ? "bg-primary" : "bg-surface",
            )}
            onPress={() => setIsTagSheetOpen(true)}
          />
        )}
      </View>
      <ChipGroup
        options={STATUS_OPTIONS}
        value={filters.status}
        onChange={(status) => onChange({ status })}
      />
      <OptionSheet<LinkFilters["tag"]>
        title="Filter by tag"
        isOpen={isTagSheetOpen}
        onClose={() => setIsTagSheetOpen(false)}
        options={[{ value: undefined, label: "All links" }, ...tagOptions]}
        value={filters.tag}
        onChange={(tag) => onChange({ tag })}
      />
    </View>
  )
}
