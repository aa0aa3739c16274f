import type { ReactElement } from "react"

import { Badge, type BadgeTone } from "@/components/ui/badge"
import type { Schemas } from "@/services/api/types"

export type TargetStatus = Schemas["LinkResponse"]["status"]

const BADGES: Record<TargetStatus, { label: string; tone: BadgeTone }> = {
  active: { label: "Active", tone: "success" },
  scheduled: { label: "Scheduled", tone: "warning" },
  expired: { label: "Expired", tone: "destructive" },
  disabled: { label: "Disabled", tone: "muted" },
}

export function StatusBadge({ status }: { status: TargetStatus }): ReactElement {
  return <Badge {...BADGES[status]} />
}
