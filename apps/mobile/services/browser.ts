import { createURL } from "expo-linking"
import { openAuthSessionAsync, openBrowserAsync } from "expo-web-browser"
import { Linking } from "react-native"

export type Browser = {
  openInApp: (url: string) => Promise<unknown>
  /** Hands `url` to the app that handles its scheme, such as mailto: or tel:. */
  openExternally: (url: string) => Promise<unknown>
  openSystemSettings: () => Promise<void>
  getAuthRedirectUrl: () => string
  /** Resolves with the URL that the session returned to, or null if the user closed it. */
  openAuthSession: (url: string, redirectUrl: string) => Promise<string | null>
}

export const browser: Browser = {
  openInApp: (url) => openBrowserAsync(url),
  openExternally: (url) => Linking.openURL(url),
  openSystemSettings: () => Linking.openSettings(),
  getAuthRedirectUrl: () => createURL("sign-in"),
  async openAuthSession(url, redirectUrl) {
    const result = await openAuthSessionAsync(url, redirectUrl)
    return result.type === "success" ? result.url : null
  },
}
