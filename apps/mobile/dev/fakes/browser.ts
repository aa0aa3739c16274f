import type { Browser } from "@/services/browser"

export function createFakeBrowser(): Browser & { openedUrls: string[] } {
  const openedUrls: string[] = []
  return {
    openedUrls,
    openInApp: async (url) => openedUrls.push(url),
    openExternally: async (url) => openedUrls.push(url),
    openSystemSettings: async () => void openedUrls.push("app-settings:"),
    getAuthRedirectUrl: () => "waypost://sign-in",
    // The user closes the session. A test replaces this function to complete one.
    openAuthSession: async () => null,
  }
}
