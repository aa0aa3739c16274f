import Eye from "lucide-react-native/icons/eye"
import Lock from "lucide-react-native/icons/lock"
import Power from "lucide-react-native/icons/power"
import ShieldAlert from "lucide-react-native/icons/shield-alert"
import type { ReactElement } from "react"

import { ListGroup, ListRow, SwitchRow } from "@/components/ui/list"
import { useIsOnline } from "@/hooks/use-connectivity"
import { useOpenLivePage } from "@/hooks/use-page-preview"
import { type PageListItem, useUpdatePage } from "@/hooks/use-pages"
import { useToast } from "@/hooks/use-toast"

/** The detail screen's preview, on/off switch and gates. */
export function PageActions({ page }: { page: PageListItem }): ReactElement {
  const isOnline = useIsOnline()
  const openLivePage = useOpenLivePage()
  const updatePage = useUpdatePage()
  const { showSuccess, showError } = useToast()

  function setEnabled(enabled: boolean): void {
    updatePage
      .mutateAsync({ id: page.id, enabled })
      .then(() => showSuccess(enabled ? "Page switched on" : "Page switched off"), showError)
  }

  return (
    <ListGroup>
      <ListRow
        icon={Eye}
        label="Preview"
        description="Your own previews aren’t counted"
        disabled={!isOnline || openLivePage.isPending}
        onPress={() => openLivePage.mutate(page.id)}
      />
      <SwitchRow
        icon={Power}
        label="Page is on"
        description={isOnline ? undefined : "Reconnect to change this"}
        value={updatePage.isPending ? updatePage.variables.enabled === true : page.enabled}
        disabled={!isOnline || updatePage.isPending}
        onValueChange={setEnabled}
      />
      {page.has_password && <ListRow icon={Lock} label="Password" value="On" />}
      {page.sensitive && (
        <ListRow icon={ShieldAlert} label="Sensitive content warning" value="On" />
      )}
    </ListGroup>
  )
}
