import { useMutation, type UseMutationResult } from "@tanstack/react-query"

import type { Schemas, Session } from "@/services/api/types"

import { useApi, useServices } from "./use-services"
import { useSessionStore } from "./use-session"

export function useRequestCode(): UseMutationResult<void, Error, Schemas["CodeRequest"]> {
  const api = useApi()
  return useMutation({ mutationFn: (body) => api.post("/api/auth/code", { body }) })
}

export function useVerifyCode(): UseMutationResult<Session, Error, Schemas["CodeVerification"]> {
  const api = useApi()
  const { haptics } = useServices()
  return useMutation({
    mutationFn: (body) => api.post("/api/auth/verify", { body }),
    onError: () => haptics.play("error"),
    onSuccess: (session) => {
      haptics.play("success")
      useSessionStore.setState({ session })
    },
  })
}
