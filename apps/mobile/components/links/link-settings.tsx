import CalendarCheck from "lucide-react-native/icons/calendar-check"
import CalendarX from "lucide-react-native/icons/calendar-x"
import EyeOff from "lucide-react-native/icons/eye-off"
import Forward from "lucide-react-native/icons/forward"
import Gauge from "lucide-react-native/icons/gauge"
import Import from "lucide-react-native/icons/import"
import Lock from "lucide-react-native/icons/lock"
import Tag from "lucide-react-native/icons/tag"
import type { ReactElement } from "react"

import { EnabledSwitch } from "@/components/targets/enabled-switch"
import { ListGroup, ListRow } from "@/components/ui/list"
import { type Link, useUpdateLink } from "@/hooks/use-links"
import { formatCount, formatDateTime, formatQuantity } from "@/lib/format"

/** The on/off switch, and the options that are set on a link. */
export function LinkSettings({ link }: { link: Link }): ReactElement {
  const updateLink = useUpdateLink()
  return (
    <ListGroup>
      <EnabledSwitch noun="Link" target={link} update={updateLink} />
      {link.start_at !== null && (
        <ListRow
          icon={CalendarCheck}
          label="Start"
          description={formatDateTime(new Date(link.start_at))}
        />
      )}
      {link.end_at !== null && (
        <ListRow icon={CalendarX} label="End" description={formatDateTime(new Date(link.end_at))} />
      )}
      {link.click_limit !== null && (
        <ListRow
          icon={Gauge}
          label="Click limit"
          value={`${formatCount(link.click_count)} of ${formatCount(link.click_limit)}`}
        />
      )}
      {link.has_password && <ListRow icon={Lock} label="Password" value="On" />}
      {link.sensitive && <ListRow icon={EyeOff} label="Sensitive content" value="On" />}
      {link.forward_query && <ListRow icon={Forward} label="Pass on parameters" value="On" />}
      {link.tags.length > 0 && (
        <ListRow icon={Tag} label="Tags" description={link.tags.join(", ")} />
      )}
      {link.imported_click_count > 0 && (
        <ListRow
          icon={Import}
          label={`${formatQuantity(link.imported_click_count, "click")} before import`}
          description="Not part of the clicks above or of Analytics."
        />
      )}
    </ListGroup>
  )
}
