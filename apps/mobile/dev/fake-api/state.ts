import type { Schemas } from "@/services/api/types"

import type { FakeLink, FakePage, FakeQrCode } from "./records"

export const FAKE_PUBLIC_URL = "https://way.example"

export type FakeVisit = {
  targetId: string
  at: Date
  country: string | null
  os: string | null
  browser: string | null
  device: string
  language: string | null
  referrerHost: string | null
  destinationUrl: string | null
  isQrScan: boolean
}

export type FakeState = {
  getTime: () => Date
  /** The value of the geo header for visits that send none. */
  geoCountry: string | null
  delayMilliseconds: number
  isReachable: boolean
  signInProviders: string[]
  onCode: (code: string) => void
  usersByEmail: Map<string, Schemas["UserResponse"]>
  userIdsByToken: Map<string, string>
  /** The latest sign-in code, by email address. */
  codes: Map<string, string>
  links: Map<string, FakeLink>
  pages: Map<string, FakePage>
  qrCodes: Map<string, FakeQrCode>
  visits: FakeVisit[]
}

export function createState(): FakeState {
  return {
    getTime: () => new Date(),
    geoCountry: null,
    delayMilliseconds: 0,
    isReachable: true,
    signInProviders: [],
    onCode: () => {},
    usersByEmail: new Map(),
    userIdsByToken: new Map(),
    codes: new Map(),
    links: new Map(),
    pages: new Map(),
    qrCodes: new Map(),
    visits: [],
  }
}
