import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native"
import { createNativeStackNavigator } from "@react-navigation/native-stack"
import { StatusBar } from "expo-status-bar"
import { setBackgroundColorAsync } from "expo-system-ui"
import { type ReactElement, useEffect } from "react"
import { useUniwind } from "uniwind"

import { useIsSignedIn } from "@/hooks/use-session"
import { useThemeColor } from "@/hooks/use-theme-color"

import { MainNavigator } from "./main-navigator"
import type { RootRoutes } from "./routes"

const Stack = createNativeStackNavigator<RootRoutes>()
const MODAL_OPTIONS = { presentation: "fullScreenModal", animation: "slide_from_bottom" } as const

/** Screens use `getComponent`, so that their modules are evaluated when first opened. */
export function RootNavigator(): ReactElement {
  const isSignedIn = useIsSignedIn()
  const isDark = useUniwind().theme === "dark"
  const background = useThemeColor("background")
  const baseTheme = isDark ? DarkTheme : DefaultTheme

  useEffect(() => void setBackgroundColorAsync(background), [background])

  return (
    <NavigationContainer
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background, card: background } }}
    >
      <StatusBar style={isDark ? "light" : "dark"} />
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isSignedIn ? (
          <>
            <Stack.Screen name="Main" component={MainNavigator} />
            <Stack.Screen
              name="LinkDetail"
              getComponent={() => require("@/screens/links/link-detail-screen").LinkDetailScreen}
            />
            <Stack.Screen
              name="PageDetail"
              getComponent={() => require("@/screens/pages/page-detail-screen").PageDetailScreen}
            />
            <Stack.Screen
              name="Analytics"
              // From iOS 26, a swipe anywhere goes back, which would take over the chart's drag.
              options={{ fullScreenGestureEnabled: false }}
              getComponent={() => require("@/screens/analytics/analytics-screen").AnalyticsScreen}
            />
            <Stack.Screen
              name="ImportExport"
              getComponent={() =>
                require("@/screens/link-transfer/import-export-screen").ImportExportScreen
              }
            />
            <Stack.Screen
              name="Settings"
              getComponent={() => require("@/screens/account/settings-screen").SettingsScreen}
            />
            <Stack.Group screenOptions={MODAL_OPTIONS}>
              <Stack.Screen
                name="LinkEditor"
                getComponent={() => require("@/screens/links/link-editor-screen").LinkEditorScreen}
              />
              <Stack.Screen
                name="PageEditor"
                getComponent={() => require("@/screens/pages/page-editor-screen").PageEditorScreen}
              />
              <Stack.Screen
                name="QrEditor"
                getComponent={() => require("@/screens/qr-codes/qr-editor-screen").QrEditorScreen}
              />
            </Stack.Group>
          </>
        ) : (
          <>
            <Stack.Screen
              name="SignIn"
              getComponent={() => require("@/screens/sign-in/sign-in-screen").SignInScreen}
            />
            <Stack.Screen
              name="SignInCode"
              getComponent={() => require("@/screens/sign-in/sign-in-code-screen").SignInCodeScreen}
            />
            <Stack.Screen
              name="GuestTools"
              getComponent={() => require("@/screens/tools/tool-hub-screen").ToolHubScreen}
            />
          </>
        )}
        {/* The key closes these screens when the user signs in or out. */}
        <Stack.Group navigationKey={isSignedIn ? "owner" : "guest"}>
          <Stack.Screen
            name="Tool"
            getComponent={() => require("@/screens/tools/tool-screen").ToolScreen}
          />
          <Stack.Screen
            name="QrReader"
            getComponent={() => require("@/screens/qr-codes/qr-reader-screen").QrReaderScreen}
          />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  )
}
