import { type DrawerContentComponentProps, useDrawerStatus } from "@react-navigation/drawer"
import ArrowDownUp from "lucide-react-native/icons/arrow-down-up"
import ChartLine from "lucide-react-native/icons/chart-line"
import LogOut from "lucide-react-native/icons/log-out"
import Settings from "lucide-react-native/icons/settings"
import type { ReactElement } from "react"
import { ScrollView, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { BrandMark } from "@/components/ui/brand-mark"
import { ListRow } from "@/components/ui/list"
import { Text } from "@/components/ui/text"
import { useCurrentUser, useSignOut } from "@/hooks/use-session"

const DESTINATIONS = [
  { route: "Analytics", label: "Analytics", icon: ChartLine },
  { route: "ImportExport", label: "Import and export", icon: ArrowDownUp },
  { route: "Settings", label: "Settings", icon: Settings },
] as const

export function DrawerMenu({ navigation }: DrawerContentComponentProps): ReactElement {
  const insets = useSafeAreaInsets()
  const isOpen = useDrawerStatus() === "open"
  const user = useCurrentUser()
  const signOut = useSignOut()

  return (
    <View aria-hidden={!isOpen} className="flex-1 bg-background">
      <ScrollView
        contentContainerStyle={{
          flexGrow: 1,
          paddingTop: insets.top,
          paddingBottom: insets.bottom + 8,
        }}
      >
        <View className="mb-2 flex-row items-center gap-3 border-b border-border px-4 py-5">
          <BrandMark size={44} />
          <View className="flex-1">
            <Text variant="title">Waypost</Text>
            <Text variant="caption" numberOfLines={1}>
              {user?.email}
            </Text>
          </View>
        </View>
        {DESTINATIONS.map(({ route, label, icon }) => (
          <ListRow
            key={route}
            icon={icon}
            label={label}
            onPress={() => {
              navigation.closeDrawer()
              navigation.navigate(route)
            }}
          />
        ))}
        <View className="flex-1" />
        <ListRow
          icon={LogOut}
          label="Sign out"
          trailing={null}
          disabled={signOut.isPending}
          onPress={() => signOut.mutate()}
        />
      </ScrollView>
    </View>
  )
}
