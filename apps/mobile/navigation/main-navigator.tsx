import { createBottomTabNavigator } from "@react-navigation/bottom-tabs"
import { createDrawerNavigator } from "@react-navigation/drawer"
import type { ReactElement } from "react"

import { useIncomingShare } from "@/hooks/use-incoming-share"
import { HomeScreen } from "@/screens/home/home-screen"
import { LinkListScreen } from "@/screens/links/link-list-screen"
import { PageListScreen } from "@/screens/pages/page-list-screen"
import { QrListScreen } from "@/screens/qr-codes/qr-list-screen"
import { ToolHubScreen } from "@/screens/tools/tool-hub-screen"

import { DrawerMenu } from "./drawer-menu"
import type { DrawerRoutes, TabRoutes } from "./routes"
import { TabBar } from "./tab-bar"

const Drawer = createDrawerNavigator<DrawerRoutes>()
const Tabs = createBottomTabNavigator<TabRoutes>()

export function MainNavigator(): ReactElement {
  useIncomingShare()
  return (
    <Drawer.Navigator
      drawerContent={(props) => <DrawerMenu {...props} />}
      screenOptions={{ headerShown: false, drawerType: "front", drawerStyle: { width: 288 } }}
    >
      <Drawer.Screen name="Tabs" component={TabNavigator} />
    </Drawer.Navigator>
  )
}

function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Links" component={LinkListScreen} />
      <Tabs.Screen name="Pages" component={PageListScreen} />
      <Tabs.Screen name="QrCodes" component={QrListScreen} />
      <Tabs.Screen name="Tools" component={ToolHubScreen} />
    </Tabs.Navigator>
  )
}
