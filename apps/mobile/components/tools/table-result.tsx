import CircleCheck from "lucide-react-native/icons/circle-check"
import CircleX from "lucide-react-native/icons/circle-x"
import Info from "lucide-react-native/icons/info"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import type { ReactElement } from "react"
import { Pressable, View } from "react-native"

import { Icon } from "@/components/ui/icon"
import { ListGroup } from "@/components/ui/list"
import { Text } from "@/components/ui/text"
import { FieldLabel } from "@/components/ui/text-field"
import { useCopyText } from "@/hooks/use-copy-text"
import { formatCount } from "@/lib/format"
import type { Row, Summary } from "@/lib/tools/result"

const MAX_SHOWN_ROW_COUNT = 100
const TONES = {
  success: { icon: CircleCheck, color: "success", className: "bg-success/10" },
  warning: { icon: TriangleAlert, color: "warning", className: "bg-warning/10" },
  danger: { icon: CircleX, color: "destructive", className: "bg-destructive/10" },
  neutral: { icon: Info, color: "accent", className: "bg-accent/10" },
} as const

type TableResultProps = { title?: string; summary?: Summary; rows: Row[] }

export function TableResult({ title, summary, rows }: TableResultProps): ReactElement {
  const hiddenRowCount = rows.length - MAX_SHOWN_ROW_COUNT
  return (
    <View className="gap-1.5">
      {title ? <FieldLabel>{title}</FieldLabel> : null}
      <ListGroup>
        {summary && <SummaryRow {...summary} />}
        {rows.slice(0, MAX_SHOWN_ROW_COUNT).map((row, index) => (
          <ValueRow key={index} {...row} />
        ))}
      </ListGroup>
      {hiddenRowCount > 0 && (
        <Text variant="caption">Copy and Share include {formatCount(hiddenRowCount)} more.</Text>
      )}
    </View>
  )
}

function SummaryRow({ tone, title, detail }: Summary): ReactElement {
  const { icon, color, className } = TONES[tone]
  return (
    <View className="flex-row items-center gap-3 p-4">
      <View className={`size-10 items-center justify-center rounded-lg ${className}`}>
        <Icon icon={icon} color={color} />
      </View>
      <View className="flex-1">
        <Text className="font-semibold text-[16px]">{title}</Text>
        <Text variant="caption">{detail}</Text>
      </View>
    </View>
  )
}

/** A value that does not fit beside its label wraps below it. */
function ValueRow({ label, value }: Row): ReactElement {
  const copyText = useCopyText()
  return (
    <Pressable
      role="button"
      accessibilityHint="Copies the value"
      className="flex-row flex-wrap items-center justify-between gap-x-4 gap-y-1 px-4 py-3.5 active:bg-surface-raised"
      onPress={() => copyText(value)}
    >
      <Text variant="muted" className="max-w-full">
        {label}
      </Text>
      <Text variant="code" numberOfLines={12} className="max-w-full">
        {value}
      </Text>
    </Pressable>
  )
}
