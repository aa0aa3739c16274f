import Power from "lucide-react-native/icons/power"
import type { ReactElement } from "react"

import { SwitchRow } from "@/components/ui/list"
import { useIsOnline } from "@/hooks/use-connectivity"
import { useToast } from "@/hooks/use-toast"

type EnabledSwitchProps = {
  noun: "Link" | "Page"
  target: { id: string; enabled: boolean }
  /** The mutation that updates `target`. */
  update: {
    isPending: boolean
    variables?: { enabled?: boolean }
    mutate: (
      variables: { id: string; enabled: boolean },
      callbacks: { onSuccess: () => void; onError: (error: Error) => void },
    ) => void
  }
}

/** A `ListGroup` row that switches a link or page on or off at once. */
export function EnabledSwitch({ noun, target, update }: EnabledSwitchProps): ReactElement {
  const isOnline = useIsOnline()
  const { showSuccess, showError } = useToast()
  const isEnabled = update.isPending ? update.variables?.enabled === true : target.enabled
  const offText = isEnabled ? undefined : "Visitors see “Link not found”."

  function setEnabled(enabled: boolean): void {
    update.mutate(
      { id: target.id, enabled },
      {
        onSuccess: () => showSuccess(`${noun} switched ${enabled ? "on" : "off"}`),
        onError: showError,
      },
    )
  }

  return (
    <SwitchRow
      icon={Power}
      label={`${noun} is ${isEnabled ? "on" : "off"}`}
      description={isOnline ? offText : "Reconnect to change this."}
      value={isEnabled}
      disabled={!isOnline || update.isPending}
      onValueChange={setEnabled}
    />
  )
}
