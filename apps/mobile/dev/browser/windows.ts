import { maybeCompleteAuthSession, openAuthSessionAsync } from "expo-web-browser"

import type { Browser } from "@/services/browser"

// In the sign-in popup, hands the result to the window that opened it.
maybeCompleteAuthSession()

export const browserWindows: Browser = {
  openInApp: async (url) => open(url, "_blank", "noopener"),
  openExternally: async (url) => open(url, "_blank", "noopener"),
  openSystemSettings: async () => console.info("A phone opens the system settings here"),
  // The popup briefly runs the preview, so it needs the same `api` parameter.
  getAuthRedirectUrl: () => `${location.origin}/sign-in${location.search}`,
  async openAuthSession(url, redirectUrl) {
    const result = await openAuthSessionAsync(url, redirectUrl)
    return result.type === "success" ? result.url : null
  },
}
