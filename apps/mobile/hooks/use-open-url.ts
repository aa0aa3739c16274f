import { useServices } from "./use-services"
import { useToast } from "./use-toast"

/** Opens a web address in the in-app browser, which refuses any other scheme, such as mailto:. */
export function useOpenUrl(): (url: string) => void {
  const { browser } = useServices()
  const { showError } = useToast()
  return (url) => {
    const openUrl = /^https?:/i.test(url) ? browser.openInApp : browser.openExternally
    openUrl(url).catch(() => showError("No app here can open this link."))
  }
}
