import Constants from "expo-constants"
import Clock from "lucide-react-native/icons/clock"
import Globe from "lucide-react-native/icons/globe"
import Info from "lucide-react-native/icons/info"
import type { ReactElement } from "react"

import { AccountActions } from "@/components/account/account-actions"
import { AccountCard } from "@/components/account/account-card"
import { ListGroup, ListRow, Section } from "@/components/ui/list"
import { Screen, ScreenScrollView } from "@/components/ui/screen"
import { SegmentedControl } from "@/components/ui/segmented-control"
import { useAppearance } from "@/hooks/use-appearance"
import { useConfig } from "@/hooks/use-config"
import { useCurrentUser } from "@/hooks/use-session"
import { getTimeZone } from "@/lib/format"

const APPEARANCE_OPTIONS = [
  { value: "system", label: "System" },
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
] as const

export function SettingsScreen(): ReactElement {
  const user = useCurrentUser()
  const config = useConfig()
  const { appearance, setAppearance } = useAppearance()

  return (
    <Screen title="Settings" leading="back">
      <ScreenScrollView>
        {user && <AccountCard user={user} />}
        <Section title="Appearance">
          <SegmentedControl
            options={APPEARANCE_OPTIONS}
            value={appearance}
            onChange={setAppearance}
          />
        </Section>
        <Section title="General">
          <ListGroup>
            <ListRow
              icon={Globe}
              label="Default domain"
              description={config?.short_domain ?? "Shown once Waypost is reachable"}
            />
            <ListRow
              icon={Clock}
              label="Time zone"
              description={`${getTimeZone().replaceAll("_", " ")}, from this device`}
            />
            <ListRow icon={Info} label="Version" value={Constants.expoConfig?.version} />
          </ListGroup>
        </Section>
        <Section title="Account">
          <AccountActions />
        </Section>
      </ScreenScrollView>
    </Screen>
  )
}
