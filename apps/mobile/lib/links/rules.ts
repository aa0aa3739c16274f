// Targeting rules in the user's words.
import { getCountryName, getLanguageName } from "@/lib/countries-and-languages"
import type { Schemas } from "@/services/api/types"

export type Rule = Schemas["RuleResponse"]
export type RuleKind = Rule["kind"]
export type RuleCondition = Pick<Rule, "kind" | "value">

export const DEVICE_OPTIONS = [
  { value: "phone", label: "Phone" },
  { value: "tablet", label: "Tablet" },
  { value: "desktop", label: "Computer", description: "Safari on an iPad counts as a computer." },
]

export const OS_OPTIONS = [
  { value: "ios", label: "iOS", description: "Safari on an iPad counts as a computer, not iOS." },
  { value: "android", label: "Android" },
]

export function describeCondition({ kind, value }: RuleCondition): string {
  switch (kind) {
    case "country":
      return `From ${getCountryName(value)}`
    case "language":
      return `Speaks ${getLanguageName(value)}`
    case "device":
      return `On a ${value === "desktop" ? "computer" : value}`
    case "os":
      return `On ${value === "ios" ? "iOS" : "Android"}`
  }
}

/** True if an earlier rule has the same condition, so that the rule at `index` never applies. */
export function isRuleUnreachable(rules: RuleCondition[], index: number): boolean {
  const rule = rules[index]
  return rules
    .slice(0, index)
    .some(({ kind, value }) => kind === rule?.kind && value === rule.value)
}
