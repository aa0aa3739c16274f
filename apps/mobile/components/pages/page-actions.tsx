import Eye from "lucide-react-native/icons/eye"
import EyeOff from "lucide-react-native/icons/eye-off"
import Lock from "lucide-react-native/icons/lock"
import type { ReactElement } from "react"

import { EnabledSwitch } from "@/components/targets/enabled-switch"
import { ListGroup, ListRow } from "@/components/ui/list"
import { useIsOnline } from "@/hooks/use-connectivity"
import { useOpenLivePage } from "@/hooks/use-page-preview"
import { type PageListItem, useUpdatePage } from "@/hooks/use-pages"

/** The detail screen's preview, on/off switch and gates. */
export function PageActions({ page }: { page: PageListItem }): ReactElement {
  const isOnline = useIsOnline()
  const openLivePage = useOpenLivePage()
  const updatePage = useUpdatePage()
  return (
    <ListGroup>
      <ListRow
        icon={Eye}
        label="Preview"
        description="Your own previews aren’t counted."
        disabled={!isOnline || openLivePage.isPending}
        onPress={() => openLivePage.mutate(page.id)}
      />
      <EnabledSwitch noun="Page" target={page} update={updatePage} />
      {page.has_password && <ListRow icon={Lock} label="Password" value="On" />}
      {page.sensitive && <ListRow icon={EyeOff} label="Sensitive content" value="On" />}
    </ListGroup>
  )
}
