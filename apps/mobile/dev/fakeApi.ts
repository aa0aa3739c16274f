// An in-memory server with the real one's routes, as an axios adapter.
import axios, { type AxiosInstance } from "axios"

import type { Session } from "@/services/api/types"

import { accountRoutes } from "./fake-api/account"
import { createAdapter } from "./fake-api/adapter"
import { analyticsRoutes } from "./fake-api/analytics"
import { authRoutes, startSession } from "./fake-api/auth"
import { homeRoutes } from "./fake-api/home"
import { linkTransferRoutes } from "./fake-api/link-transfer"
import { linkRoutes } from "./fake-api/links"
import { mediaRoutes } from "./fake-api/media"
import { pageRoutes } from "./fake-api/pages"
import { qrCodeRoutes } from "./fake-api/qr-codes"
import { redirectRoutes } from "./fake-api/redirects"
import { createState, FAKE_PUBLIC_URL, type FakeState } from "./fake-api/state"
import { toolRoutes } from "./fake-api/tools"

export type FakeApi = {
  httpClient: AxiosInstance
  /** The records, and the settable clock, geo header and delay. */
  state: FakeState
  signIn: (email: string) => Session
}

// The first match wins, so literal paths come before the templates that would match them.
const ROUTES = [
  ...authRoutes,
  ...accountRoutes,
  ...homeRoutes,
  ...linkTransferRoutes,
  ...linkRoutes,
  ...pageRoutes,
  ...qrCodeRoutes,
  ...mediaRoutes,
  ...analyticsRoutes,
  ...toolRoutes,
  ...redirectRoutes,
]

export function createFakeApi(overrides: Partial<FakeState> = {}): FakeApi {
  const state = { ...createState(), ...overrides }
  return {
    httpClient: axios.create({ baseURL: FAKE_PUBLIC_URL, adapter: createAdapter(ROUTES, state) }),
    state,
    signIn: (email) => startSession(state, email),
  }
}
