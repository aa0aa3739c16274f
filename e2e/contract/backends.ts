// Runs one suite against both the fake API and the real server, so that they cannot drift.
import { test } from "@playwright/test"
import type { AxiosInstance } from "axios"

import { createFakeApi } from "@/dev/fakeApi"
import { type ApiClient, createApiClient } from "@/services/api/client"

import { createServerHttpClient, createUniqueEmail, readSignInCode } from "../support/server"

export type Backend = {
  httpClient: AxiosInstance
  guest: ApiClient
  readCode: (email: string) => Promise<string>
  signIn: (email?: string) => Promise<ApiClient>
}

function createBackend(httpClient: AxiosInstance, readCode: Backend["readCode"]): Backend {
  const guest = createApiClient(httpClient, { getToken: () => null })
  async function signIn(email = createUniqueEmail()): Promise<ApiClient> {
    await guest.post("/api/auth/code", { body: { email } })
    const code = await readCode(email)
    const { token } = await guest.post("/api/auth/verify", { body: { email, code } })
    return createApiClient(httpClient, { getToken: () => token })
  }
  return { httpClient, guest, readCode, signIn }
}

export function describeContract(defineTests: (getBackend: () => Backend) => void): void {
  test.describe("fake", () => {
    defineTests(() => {
      const fakeApi = createFakeApi()
      return createBackend(fakeApi.httpClient, async (email) => fakeApi.state.codes.get(email)!)
    })
  })
  test.describe("real", () => {
    defineTests(() => createBackend(createServerHttpClient(), readSignInCode))
  })
}
