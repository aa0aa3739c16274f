import type { BottomTabBarProps } from "@react-navigation/bottom-tabs"
import type { LucideIcon } from "lucide-react-native"
import House from "lucide-react-native/icons/house"
import Link2 from "lucide-react-native/icons/link-2"
import PanelsTopLeft from "lucide-react-native/icons/panels-top-left"
import QrCode from "lucide-react-native/icons/qr-code"
import Wrench from "lucide-react-native/icons/wrench"
import type { ReactElement } from "react"
import { Pressable, View } from "react-native"

import { Icon } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import { useServices } from "@/hooks/use-services"

import type { TabRoutes } from "./routes"

const TABS: Record<keyof TabRoutes, { label: string; icon: LucideIcon }> = {
  Home: { label: "Home", icon: House },
  Links: { label: "Links", icon: Link2 },
  Pages: { label: "Pages", icon: PanelsTopLeft },
  QrCodes: { label: "QR codes", icon: QrCode },
  Tools: { label: "Tools", icon: Wrench },
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { haptics } = useServices()
  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-background"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map((route, index) => {
        const { label, icon } = TABS[route.name as keyof TabRoutes]
        const isSelected = index === state.index
        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            className="min-h-14 flex-1 items-center justify-center gap-1 active:opacity-60"
            onPress={() => {
              haptics.play("selection")
              navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true })
              navigation.navigate(route.name)
            }}
          >
            <Icon icon={icon} size={22} color={isSelected ? "foreground" : "muted-foreground"} />
            <Text
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              className={isSelected ? "font-semibold text-xs" : "text-xs text-muted-foreground"}
            >
              {label}
            </Text>
          </Pressable>
        )
      })}
    </View>
  )
}
