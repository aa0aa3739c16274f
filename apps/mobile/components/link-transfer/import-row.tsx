import type { ReactElement } from "react"
import { View } from "react-native"

import { Badge, type BadgeTone } from "@/components/ui/badge"
import { Text } from "@/components/ui/text"
import type { ImportRow } from "@/hooks/use-link-transfer"
import { mergeClassNames } from "@/lib/class-names"
import { formatCount, formatUrl } from "@/lib/format"

const STATUS_STYLES: Record<
  ImportRow["status"],
  { label: string; tone: BadgeTone; messageClassName?: string }
> = {
  created: { label: "New", tone: "success", messageClassName: "text-foreground" },
  duplicate: { label: "Duplicate", tone: "muted" },
  slug_taken: { label: "Slug taken", tone: "warning", messageClassName: "text-warning" },
  invalid: { label: "Invalid", tone: "destructive", messageClassName: "text-destructive" },
}

type ImportRowSummaryProps = { row: ImportRow; isSaved: boolean }

export function ImportRowSummary({ row, isSaved }: ImportRowSummaryProps): ReactElement {
  const { label, tone, messageClassName } = STATUS_STYLES[row.status]
  const isCreated = row.status === "created"
  const location = [`Row ${formatCount(row.row_number)}`, formatUrl(row.destination_url)]
  return (
    <View accessible className="mx-4 gap-0.5 border-b border-border py-3">
      <View className="flex-row items-center gap-3">
        <Text
          variant="label"
          numberOfLines={1}
          className={mergeClassNames("flex-1", !row.slug && "text-muted-foreground")}
        >
          {row.slug ? `/${row.slug}` : isCreated ? "Gets a random slug" : "No slug"}
        </Text>
        <Badge label={isCreated && isSaved ? "Imported" : label} tone={tone} />
      </View>
      <Text variant="caption" numberOfLines={1}>
        {location.filter(Boolean).join(" · ")}
      </Text>
      {row.message ? (
        <Text variant="caption" className={messageClassName}>
          {row.message}
        </Text>
      ) : null}
    </View>
  )
}
