import ArrowDown from "lucide-react-native/icons/arrow-down"
import ArrowUp from "lucide-react-native/icons/arrow-up"
import X from "lucide-react-native/icons/x"
import type { ReactElement } from "react"
import { Pressable, View } from "react-native"

import { IconButton } from "@/components/ui/button"
import { Icon } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import { FormTextField, URL_INPUT_PROPS } from "@/components/ui/text-field"
import { describeCondition, type RuleCondition } from "@/lib/links/rules"

import { RULE_KINDS } from "../rule-kinds"
import type { LinkFieldsProps } from "./form-types"

const BUTTON_STYLE = { size: 18, color: "muted-foreground" } as const

type RuleCardProps = LinkFieldsProps & {
  index: number
  condition: RuleCondition
  isLast: boolean
  isUnreachable: boolean
  onEditCondition: () => void
  onMove: (offset: -1 | 1) => void
  onRemove: () => void
}

export function RuleCard({
  form,
  index,
  condition,
  isLast,
  isUnreachable,
  onEditCondition,
  onMove,
  onRemove,
}: RuleCardProps): ReactElement {
  const name = `rule ${index + 1}`
  return (
    <View className="rounded-2xl bg-surface px-3 pt-1 pb-3">
      <View className="-mr-2 flex-row items-center">
        <Pressable
          role="button"
          accessibilityHint="Changes who this rule is for"
          className="min-h-11 flex-1 flex-row items-center gap-2 active:opacity-60"
          onPress={onEditCondition}
        >
          <Icon icon={RULE_KINDS[condition.kind].icon} size={18} color="accent" />
          <Text className="flex-1 py-1.5 font-semibold">{describeCondition(condition)}</Text>
        </Pressable>
        {index > 0 && (
          <IconButton
            {...BUTTON_STYLE}
            label={`Move ${name} up`}
            icon={ArrowUp}
            onPress={() => onMove(-1)}
          />
        )}
        {!isLast && (
          <IconButton
            {...BUTTON_STYLE}
            label={`Move ${name} down`}
            icon={ArrowDown}
            onPress={() => onMove(1)}
          />
        )}
        <IconButton {...BUTTON_STYLE} label={`Remove ${name}`} icon={X} onPress={onRemove} />
      </View>
      <FormTextField
        {...URL_INPUT_PROPS}
        control={form.control}
        name={`rules.${index}.url`}
        label={`Rule ${index + 1} goes to`}
        placeholder="https://example.org/other"
        hint={isUnreachable ? "Never used: an earlier rule is for the same visitors." : undefined}
      />
    </View>
  )
}
