// Access to the temporary server that the global setup started.
import { randomInt, randomUUID } from "node:crypto"

import { expect } from "@playwright/test"
import axios, { type AxiosInstance } from "axios"

import { type ApiClient, createApiClient } from "@/services/api/client"
import type { Session } from "@/services/api/types"

export type Account = Session & { api: ApiClient }

export function getApiUrl(): string {
  return process.env.E2E_API_URL!
}

export function createUniqueEmail(): string {
  return `${randomUUID()}@example.org`
}

/** Slugs share one namespace across the tests that run in parallel. */
export function createUniqueSlug(prefix: string): string {
  return `${prefix}-${randomUUID().slice(0, 8)}`
}

/** Gives a client its own rate limits. The address is a header value; nothing connects to it. */
export function createForwardingHeaders(): Record<string, string> {
  return { "X-Forwarded-For": `2001:db8:${randomInt(9999)}:${randomInt(9999)}::1` }
}

export function createServerHttpClient(): AxiosInstance {
  return axios.create({ baseURL: getApiUrl(), headers: createForwardingHeaders() })
}

export async function createAccount(email = createUniqueEmail()): Promise<Account> {
  return attachApi((await createServerHttpClient().post("/app/dev/sign-in", { email })).data)
}

/** Tests share the demo account, so they must not change it. */
export async function getDemoAccount(): Promise<Account> {
  return attachApi((await createServerHttpClient().post("/app/dev/demo")).data)
}

/** Waits for the next sign-in email to `email`, and removes it from the inbox. */
export async function readSignInCode(email: string): Promise<string> {
  let subject: string | null = null
  await expect
    .poll(async () => {
      subject = (await createServerHttpClient().get(`/app/dev/inbox/${email}`)).data.subject
      return subject
    })
    .not.toBeNull()
  return subject!.slice(0, 6)
}

function attachApi(session: Session): Account {
  const api = createApiClient(createServerHttpClient(), { getToken: () => session.token })
  return { ...session, api }
}
