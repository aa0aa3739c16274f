import { Base64url, SHA256 } from "crypto-es"

import { emailFormSchema } from "@/lib/schemas/sign-in"
import { ApiError } from "@/services/api/api-error"
import type { Session } from "@/services/api/types"

import { defineRoute, parseFields } from "./route"
import { FAKE_PUBLIC_URL, type FakeState } from "./state"

// The fake providers approve at once. Google's identity needs an email code.
export const FAKE_APPLE_EMAIL = "ada@relay.example"
export const FAKE_GOOGLE_EMAIL = "grace@mail.example"

export function startSession(state: FakeState, email: string): Session {
  const user = state.usersByEmail.get(email) ?? {
    id: crypto.randomUUID(),
    email,
    created_at: state.getTime().toISOString(),
  }
  const token = crypto.randomUUID()
  state.usersByEmail.set(email, user)
  state.userIdsByToken.set(token, user.id)
  return { token, user }
}

export function endUserSessions(state: FakeState, userId: string): void {
  for (const [token, id] of state.userIdsByToken) {
    if (id === userId) state.userIdsByToken.delete(token)
  }
}

function sendCode(state: FakeState, email: string): void {
  const code = String(Math.floor(Math.random() * 1_000_000)).padStart(6, "0")
  state.codes.set(email, code)
  state.onCode(code)
}

export const authRoutes = [
  defineRoute("get", "/api/health", () => ({ status: "ok" as const })),

  defineRoute("get", "/api/config", ({ state }) => ({
    short_domain: new URL(FAKE_PUBLIC_URL).host,
    public_url: FAKE_PUBLIC_URL,
    realtime_url: FAKE_PUBLIC_URL,
    sign_in_providers: state.signInProviders,
  })),

  defineRoute(
    "post",
    "/api/auth/code",
    ({ state, body }) => sendCode(state, parseFields(emailFormSchema, body).email),
    204,
  ),

  defineRoute("post", "/api/auth/verify", ({ state, body }) => {
    const { email } = parseFields(emailFormSchema, body)
    if (state.codes.get(email) !== body.code) {
      throw new ApiError(422, "code_incorrect", "code was rejected", {
        code: ["That code isn’t right. Check it and try again."],
      })
    }
    state.codes.delete(email)
    return startSession(state, email)
  }),

  defineRoute("post", "/api/auth/social/start", ({ body }) => {
    const url = new URL(body.redirect_url)
    url.searchParams.set("code", `${body.provider}.${body.code_challenge}`)
    return { authorization_url: url.href }
  }),

  defineRoute("post", "/api/auth/social/exchange", ({ state, body }) => {
    const [provider, codeChallenge] = body.code.split(".")
    if (codeChallenge !== SHA256(body.code_verifier).toString(Base64url)) {
      throw new ApiError(422, "social_sign_in_failed", "code was rejected", {
        code: ["That sign-in has expired. Try again."],
      })
    }
    if (provider === "apple") {
      return { session: startSession(state, FAKE_APPLE_EMAIL), email_confirmation: null }
    }
    sendCode(state, FAKE_GOOGLE_EMAIL)
    const confirmation = { email: FAKE_GOOGLE_EMAIL, confirmation_token: crypto.randomUUID() }
    return { session: null, email_confirmation: confirmation }
  }),

  defineRoute("post", "/api/auth/refresh", ({ state, token, getUserId }) => {
    const userId = getUserId()
    return { token, user: [...state.usersByEmail.values()].find(({ id }) => id === userId)! }
  }),

  defineRoute(
    "post",
    "/api/auth/sign-out",
    ({ state, token }) => {
      state.userIdsByToken.delete(token)
    },
    204,
  ),

  defineRoute(
    "post",
    "/api/auth/sign-out-everywhere",
    ({ state, getUserId }) => endUserSessions(state, getUserId()),
    204,
  ),
]
