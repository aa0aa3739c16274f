import { emailFormSchema } from "@/lib/schemas/sign-in"
import { ApiError } from "@/services/api/api-error"
import type { Session } from "@/services/api/types"

import { defineRoute, parseFields } from "./route"
import { FAKE_PUBLIC_URL, type FakeState } from "./state"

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
    ({ state, body }) => {
      const code = String(Math.floor(Math.random() * 1_000_000)).padStart(6, "0")
      state.codes.set(parseFields(emailFormSchema, body).email, code)
      state.onCode(code)
    },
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
]
