import { useServices } from "./use-services"
import { useToast } from "./use-toast"

export function useCopyText(): (text: string, message?: string) => Promise<void> {
  const { clipboard } = useServices()
  const { showSuccess, showError } = useToast()
  return (text, message = "Copied") =>
    clipboard.writeText(text).then(() => showSuccess(message), showError)
}
