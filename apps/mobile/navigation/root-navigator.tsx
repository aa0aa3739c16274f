import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native"
import { createNativeStackNavigator } from "@react-navigation/native-stack"
import { StatusBar } from "expo-status-bar"
import { setBackgroundColorAsync } from "expo-system-ui"
import { type ReactElement, useEffect } from "react"
import { useUniwind } from "uniwind"

import { useIsSignedIn } from "@/hooks/use-session"
import { useThemeColor } from "@/hooks/use-theme-color"
import { SettingsScreen } from "@/screens/account/settings-screen"
import { AnalyticsScreen } from "@/screens/analytics/analytics-screen"
import { ImportExportScreen } from "@/screens/link-transfer/import-export-screen"
import { LinkDetailScreen } from "@/screens/links/link-detail-screen"
import { LinkEditorScreen } from "@/screens/links/link-editor-screen"
import { PageDetailScreen } from "@/screens/pages/page-detail-screen"
import { PageEditorScreen } from "@/screens/pages/page-editor-screen"
import { QrEditorScreen } from "@/screens/qr-codes/qr-editor-screen"
import { QrReaderScreen } from "@/screens/qr-codes/qr-reader-screen"
import { SignInCodeScreen } from "@/screens/sign-in/sign-in-code-screen"
import { SignInScreen } from "@/screens/sign-in/sign-in-screen"
import { ToolHubScreen } from "@/screens/tools/tool-hub-screen"
import { ToolScreen } from "@/screens/tools/tool-screen"

import { MainNavigator } from "./main-navigator"
import type { RootRoutes } from "./routes"

const Stack = createNativeStackNavigator<RootRoutes>()
const MODAL_OPTIONS = { presentation: "fullScreenModal", animation: "slide_from_bottom" } as const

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
            <Stack.Screen name="LinkDetail" component={LinkDetailScreen} />
            <Stack.Screen name="PageDetail" component={PageDetailScreen} />
            <Stack.Screen name="Analytics" component={AnalyticsScreen} />
            <Stack.Screen name="ImportExport" component={ImportExportScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Group screenOptions={MODAL_OPTIONS}>
              <Stack.Screen name="LinkEditor" component={LinkEditorScreen} />
              <Stack.Screen name="PageEditor" component={PageEditorScreen} />
              <Stack.Screen name="QrEditor" component={QrEditorScreen} />
            </Stack.Group>
          </>
        ) : (
          <>
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
            <Stack.Screen name="GuestTools" component={ToolHubScreen} />
          </>
        )}
        {/* The key closes these screens when the user signs in or out. */}
        <Stack.Group navigationKey={isSignedIn ? "owner" : "guest"}>
          <Stack.Screen name="Tool" component={ToolScreen} />
          <Stack.Screen name="QrReader" component={QrReaderScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  )
}
