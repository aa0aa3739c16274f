import { useMutation, type UseMutationResult } from "@tanstack/react-query"

import { CODE_VERIFIER_BYTE_COUNT, createPkcePair } from "@/lib/pkce"
import type { Schemas } from "@/services/api/types"

import { useApi, useServices } from "./use-services"
import { useSessionStore } from "./use-session"

export type SignInProvider = Schemas["SocialSignInRequest"]["provider"]

/** Null when the user closed the browser, or declined at the provider. */
type SocialSignInResult = Schemas["SocialSignInResult"] | null

export function useSocialSignIn(): UseMutationResult<SocialSignInResult, Error, SignInProvider> {
  const api = useApi()
  const { browser, getRandomBytes, haptics } = useServices()

  async function signIn(provider: SignInProvider): Promise<SocialSignInResult> {
    const { codeVerifier, codeChallenge } = createPkcePair(getRandomBytes(CODE_VERIFIER_BYTE_COUNT))
    const redirectUrl = browser.getAuthRedirectUrl()
    const { authorization_url } = await api.post("/api/auth/social/start", {
      body: { provider, redirect_url: redirectUrl, code_challenge: codeChallenge },
    })

    const resultUrl = await browser.openAuthSession(authorization_url, redirectUrl)
    const parameters = resultUrl ? new URL(resultUrl).searchParams : null
    if (!parameters || parameters.get("error") === "cancelled") return null
    const code = parameters.get("code")
    if (!code) throw new Error(`${provider} sign-in returned error=${parameters.get("error")}`)
    return api.post("/api/auth/social/exchange", { body: { code, code_verifier: codeVerifier } })
  }

  return useMutation({
    mutationFn: signIn,
    onError: () => haptics.play("error"),
    onSuccess: (result) => {
      if (!result?.session) return
      haptics.play("success")
      useSessionStore.setState({ session: result.session })
    },
  })
}
