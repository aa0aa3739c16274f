import Crosshair from "lucide-react-native/icons/crosshair"
import Plus from "lucide-react-native/icons/plus"
import { type ReactElement, useState } from "react"
import { useFieldArray, useWatch } from "react-hook-form"
import { Keyboard } from "react-native"

import { Icon } from "@/components/ui/icon"
import { ListGroup, ListRow, Section } from "@/components/ui/list"
import { OptionSheet } from "@/components/ui/option-sheet"
import { Text } from "@/components/ui/text"
import { formatQuantity } from "@/lib/format"
import {
  DEVICE_OPTIONS,
  isRuleUnreachable,
  OS_OPTIONS,
  type RuleCondition,
  type RuleKind,
} from "@/lib/links/rules"
import { MAX_RULE_COUNT } from "@/lib/schemas/link-form"

import { NamedCodeSheet } from "../named-code-sheet"
import { RULE_KINDS } from "../rule-kinds"
import type { LinkFieldsProps, LinkOptionProps } from "./form-types"
import { OptionRow } from "./option-row"
import { RuleCard } from "./rule-card"

export function TargetingOption(props: LinkOptionProps): ReactElement {
  const ruleCount = useWatch({
    control: props.form.control,
    name: "rules",
    compute: (rules) => rules.length,
  })
  return (
    <OptionRow
      {...props}
      icon={Crosshair}
      label="Targeting"
      summary={ruleCount > 0 ? formatQuantity(ruleCount, "rule") : "None"}
      fieldNames={["rules"]}
    >
      <Text variant="muted">
        Send some visitors to another address. The first rule that matches wins.
      </Text>
      <RuleFields form={props.form} />
    </OptionRow>
  )
}

function RuleFields({ form }: LinkFieldsProps): ReactElement {
  const { fields, append, update, move, remove } = useFieldArray({
    control: form.control,
    name: "rules",
  })
  // An `index` past the last rule adds a rule.
  const [picker, setPicker] = useState<{ kind: RuleKind; index: number } | null>(null)

  function openPicker(kind: RuleKind, index: number): void {
    Keyboard.dismiss()
    setPicker({ kind, index })
  }

  function setCondition(index: number, condition: RuleCondition): void {
    const rule = form.getValues("rules")[index]
    if (rule) update(index, { ...condition, url: rule.url })
    else append({ ...condition, url: "" })
  }

  return (
    <>
      {fields.map((rule, index) => (
        <RuleCard
          key={rule.id}
          form={form}
          index={index}
          condition={rule}
          isLast={index === fields.length - 1}
          isUnreachable={isRuleUnreachable(fields, index)}
          onEditCondition={() => openPicker(rule.kind, index)}
          onMove={(offset) => move(index, index + offset)}
          onRemove={() => remove(index)}
        />
      ))}
      {fields.length < MAX_RULE_COUNT ? (
        <Section title="Add a rule by">
          <ListGroup>
            {(Object.keys(RULE_KINDS) as RuleKind[]).map((kind) => (
              <ListRow
                key={kind}
                {...RULE_KINDS[kind]}
                trailing={<Icon icon={Plus} size={18} color="accent" />}
                onPress={() => openPicker(kind, fields.length)}
              />
            ))}
          </ListGroup>
        </Section>
      ) : (
        <Text variant="caption">A link can have up to {MAX_RULE_COUNT} rules.</Text>
      )}
      {picker && (
        <ConditionSheet
          kind={picker.kind}
          value={fields[picker.index]?.value ?? ""}
          onChange={(value) => setCondition(picker.index, { kind: picker.kind, value })}
          onClose={() => setPicker(null)}
        />
      )}
    </>
  )
}

function ConditionSheet({
  kind,
  ...sheet
}: RuleCondition & { onChange: (value: string) => void; onClose: () => void }): ReactElement {
  if (kind === "country" || kind === "language") {
    return <NamedCodeSheet isOpen kind={kind} {...sheet} />
  }
  const options = kind === "device" ? DEVICE_OPTIONS : OS_OPTIONS
  return <OptionSheet isOpen title={RULE_KINDS[kind].label} options={options} {...sheet} />
}
