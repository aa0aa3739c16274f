import CloudOff from "lucide-react-native/icons/cloud-off"
import type { ReactElement } from "react"
import { ActivityIndicator, View } from "react-native"

import { EmptyState } from "@/components/ui/empty-state"
import { Icon } from "@/components/ui/icon"
// What the tool screen shows in place of a result.
import { ProgressBar } from "@/components/ui/progress-bar"
import { Text } from "@/components/ui/text"
import { useThemeColor } from "@/hooks/use-theme-color"
import type { ToolId } from "@/lib/tools/registry"
import type { FormTool } from "@/lib/tools/tool"

import { TOOL_ICONS } from "./tool-icons"

export function IdleStatus({ tool }: { tool: FormTool<ToolId> }): ReactElement {
  const location = tool.needsConnection ? "Runs on the Waypost server." : "Runs on your phone."
  return (
    <View className="items-center gap-1 rounded-2xl border border-dashed border-border px-6 py-7">
      <Icon icon={TOOL_ICONS[tool.id]} size={24} color="muted-foreground" />
      <Text variant="label" className="mt-2 text-center">
        {tool.description}
      </Text>
      <Text variant="caption" className="text-center">
        {tool.handlesPasswords ? `${location} Passwords are never saved.` : location}
      </Text>
    </View>
  )
}

/** `progress` is in [0, 1], or null if it is unknown. */
export function PendingStatus({ progress }: { progress: number | null }): ReactElement {
  const color = useThemeColor("muted-foreground")
  return (
    <View className="min-h-32 items-center justify-center gap-3 rounded-2xl bg-surface p-6">
      {progress === null ? (
        <ActivityIndicator
          accessible
          role="progressbar"
          accessibilityLabel="Working"
          color={color}
        />
      ) : (
        <View className="w-40">
          <ProgressBar label="Working" progress={progress} />
        </View>
      )}
      <Text aria-hidden variant="caption" className="tabular-nums">
        {progress === null ? "Working…" : `${Math.round(progress * 100)}%`}
      </Text>
    </View>
  )
}

export function OfflineStatus(): ReactElement {
  return (
    <EmptyState
      icon={CloudOff}
      title="Needs a connection"
      message="This tool looks things up online. Run it when you’re connected again."
    />
  )
}
