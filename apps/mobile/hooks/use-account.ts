import { useMutation, type UseMutationResult } from "@tanstack/react-query"

import { BULK_REQUEST_TIMEOUT_MILLISECONDS } from "@/services/api/client"

import { useApi } from "./use-services"
import { useSessionStore } from "./use-session"
import { useToast } from "./use-toast"

type AccountMutation = UseMutationResult<void, Error, void>

export function useSignOutEverywhere(): AccountMutation {
  const api = useApi()
  return useSessionEndingMutation(
    () => api.post("/api/auth/sign-out-everywhere", {}),
    "Signed out on all devices",
  )
}

export function useDeleteAccount(): AccountMutation {
  const api = useApi()
  return useSessionEndingMutation(
    () => api.delete("/api/account", { timeout: BULK_REQUEST_TIMEOUT_MILLISECONDS }),
    "Account deleted",
  )
}

/** Stays signed in on failure, so that the user can try again. */
function useSessionEndingMutation(
  mutationFn: () => Promise<void>,
  successMessage: string,
): AccountMutation {
  const { showSuccess, showError } = useToast()
  return useMutation({
    mutationFn,
    onError: (error) => showError(error),
    onSuccess: () => {
      useSessionStore.setState({ session: null })
      showSuccess(successMessage)
    },
  })
}
