import { useMemo } from "react"
import { AccessibilityInfo } from "react-native"
import { create } from "zustand"

import { describeError } from "@/services/api/api-error"

import { useServices } from "./use-services"

export type ToastAction = { label: string; onPress: () => void }
export type Toast = { kind: "success" | "error"; message: string; action?: ToastAction }

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }))

type Toasts = {
  showSuccess: (message: string, action?: ToastAction) => void
  /** Takes the user's text, or a caught error to describe. */
  showError: (error: unknown) => void
}

export function useToast(): Toasts {
  const { haptics } = useServices()
  return useMemo(() => {
    function showToast(toast: Toast): void {
      haptics.play(toast.kind)
      AccessibilityInfo.announceForAccessibility(toast.message)
      useToastStore.setState({ toast })
    }
    return {
      showSuccess: (message, action) => showToast({ kind: "success", message, action }),
      showError: (error) =>
        showToast({
          kind: "error",
          message: typeof error === "string" ? error : describeError(error),
        }),
    }
  }, [haptics])
}
