import { createBottomTabNavigator } from "@react-navigation/bottom-tabs"
import { createDrawerNavigator } from "@react-navigation/drawer"
import type { ReactElement } from "react"

import { useIncomingShare } from "@/hooks/use-incoming-share"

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
      <Tabs.Screen
        name="Home"
        getComponent={() => require("@/screens/home/home-screen").HomeScreen}
      />
      <Tabs.Screen
        name="Links"
        getComponent={() => require("@/screens/links/link-list-screen").LinkListScreen}
      />
      <Tabs.Screen
        name="Pages"
        getComponent={() => require("@/screens/pages/page-list-screen").PageListScreen}
      />
      <Tabs.Screen
        name="QrCodes"
        getComponent={() => require("@/screens/qr-codes/qr-list-screen").QrListScreen}
      />
      <Tabs.Screen
        name="Tools"
        getComponent={() => require("@/screens/tools/tool-hub-screen").ToolHubScreen}
      />
    </Tabs.Navigator>
  )
}
