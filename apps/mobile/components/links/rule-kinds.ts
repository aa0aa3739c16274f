import type { LucideIcon } from "lucide-react-native"
import Globe from "lucide-react-native/icons/globe"
import Languages from "lucide-react-native/icons/languages"
import LayoutGrid from "lucide-react-native/icons/layout-grid"
import Smartphone from "lucide-react-native/icons/smartphone"

import type { RuleKind } from "@/lib/links/rules"

export const RULE_KINDS: Record<RuleKind, { label: string; icon: LucideIcon }> = {
  country: { label: "Country", icon: Globe },
  device: { label: "Device", icon: Smartphone },
  os: { label: "iOS or Android", icon: LayoutGrid },
  language: { label: "Language", icon: Languages },
}
