import "./global.css"
import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client"
import { useFonts } from "expo-font"
import { type ReactElement, useEffect, useState } from "react"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import { KeyboardProvider } from "react-native-keyboard-controller"
import { SafeAreaProvider } from "react-native-safe-area-context"

import { OverlayHost } from "@/components/ui/overlay"
import { Toaster } from "@/components/ui/toaster"
import { createAppContext } from "@/hooks/create-app-context"
import { useApplyAppearance } from "@/hooks/use-appearance"
import { useConnectivityMonitor } from "@/hooks/use-connectivity"
import { useLiveUpdates } from "@/hooks/use-live-updates"
import { AppContextProvider, useServices } from "@/hooks/use-services"
import { useSessionLifecycle } from "@/hooks/use-session"
import { RootNavigator } from "@/navigation/root-navigator"
import type { Services } from "@/services/services"

const FONTS = {
  "Inter-Regular": require("./assets/fonts/Inter-Regular.ttf"),
  "Inter-Medium": require("./assets/fonts/Inter-Medium.ttf"),
  "Inter-SemiBold": require("./assets/fonts/Inter-SemiBold.ttf"),
  "Inter-Bold": require("./assets/fonts/Inter-Bold.ttf"),
  "JetBrainsMono-Regular": require("./assets/fonts/JetBrainsMono-Regular.ttf"),
}

export function App({ services }: { services: Services }): ReactElement {
  const [context] = useState(() => createAppContext(services))
  return (
    <AppContextProvider value={context}>
      <PersistQueryClientProvider
        client={context.queryClient}
        persistOptions={context.persistOptions}
      >
        <GestureHandlerRootView style={{ flex: 1 }}>
          <SafeAreaProvider>
            <KeyboardProvider>
              <AppContent />
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </PersistQueryClientProvider>
    </AppContextProvider>
  )
}

function AppContent(): ReactElement | null {
  const { splashScreen } = useServices()
  const [areFontsLoaded, fontError] = useFonts(FONTS)
  const isSessionRestored = useSessionLifecycle()
  const isAppearanceLoaded = useApplyAppearance()
  useConnectivityMonitor()
  useLiveUpdates()

  const isReady = isSessionRestored && isAppearanceLoaded && (areFontsLoaded || fontError !== null)
  useEffect(() => {
    if (isReady) splashScreen.hide()
  }, [isReady, splashScreen])

  if (!isReady) return null
  return (
    <OverlayHost>
      <RootNavigator />
      <Toaster />
    </OverlayHost>
  )
}
