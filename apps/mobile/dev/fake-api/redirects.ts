// The public routes. A page's HTML is its title alone.
import Bowser from "bowser"

import type { Schemas } from "@/services/api/types"

import { decideVisit, listGates } from "./link-decision"
import type { FakeLink, FakePage } from "./records"
import type { FakeRequest, FakeResponse, Route } from "./route"

type Notice = Schemas["SimulationResult"]["notices"][number]
type Grant = { expiresAt: number; password: string | null; passedGates: Notice[] }

const GRANT_LIFETIME_MILLISECONDS = 24 * 60 * 60 * 1000
const DEVICES = { mobile: "phone", tablet: "tablet" } as Record<string, "phone" | "tablet">
const NOTICES: Record<Notice, FakeResponse> = {
  password: { status: 200, data: "<h1>Password needed</h1>" },
  warning: { status: 200, data: "<h1>Sensitive content</h1>" },
  withheld: { status: 200, data: "<h1>Someone shared a link</h1>" },
  scheduled: { status: 403, data: "<h1>Not live yet</h1>" },
  expired: { status: 410, data: "<h1>This link has expired</h1>" },
  not_found: { status: 404, data: "<h1>Link not found</h1>" },
}

// By cookie.
const grants = new Map<string, Grant>()

function findTarget({ state, path }: FakeRequest): FakeLink | FakePage | undefined {
  const slug = path.slug!.toLowerCase().replace(/[.,;:!)]+$/, "")
  const targets = [...state.links.values(), ...state.pages.values()]
  return targets.find(({ data }) => data.slug === slug && data.enabled)
}

function listPassedGates(request: FakeRequest, target: FakeLink | FakePage): Notice[] {
  const cookie = request.getHeader("Cookie") ?? ""
  const grant = cookie.startsWith(`access-${target.data.id}=`) ? grants.get(cookie) : undefined
  const isValid =
    grant?.password === target.password && grant.expiresAt > request.state.getTime().getTime()
  return isValid ? grant.passedGates : []
}

function parseVisitor({ state, getHeader }: FakeRequest) {
  const { browser, os, platform } = Bowser.parse(getHeader("User-Agent") || "Unknown")
  const country = getHeader("CF-IPCountry") ?? state.geoCountry
  const referrer = getHeader("Referer")
  return {
    isCountable: platform.type !== "bot" && !getHeader("Sec-Purpose"),
    country: country === "XX" ? null : country,
    os: os.name ?? null,
    browser: browser.name || null,
    device: DEVICES[platform.type ?? ""] ?? ("desktop" as const),
    language: /^[a-z]{2,3}\b/.exec(getHeader("Accept-Language")?.toLowerCase() ?? "")?.[0] ?? null,
    referrerHost: referrer && new URL(referrer).hostname,
  }
}

function openTarget(request: FakeRequest): FakeResponse {
  const target = findTarget(request)
  if (!target) return NOTICES.not_found
  const { data } = target
  const { isCountable, ...visitor } = parseVisitor(request)
  const at = request.state.getTime()
  const os = (["ios", "android"] as const).find((name) => name === visitor.os?.toLowerCase())
  const isLink = "destination_url" in data
  const { notices, redirect } = isLink
    ? decideVisit(data, { ...visitor, os }, at)
    : { notices: listGates(data), redirect: null }

  const notice = notices.find((kind) => !listPassedGates(request, target).includes(kind))
  if (notice) return NOTICES[notice]
  const isFallback = redirect?.reason === "fallback"
  if (isLink && data.click_limit !== null && !isCountable && !isFallback) return NOTICES.withheld

  if (isCountable && !isFallback) {
    const destinationUrl = redirect?.destination_url ?? null
    const isQrScan = "qr" in request.query
    request.state.visits.push({ ...visitor, targetId: data.id, at, destinationUrl, isQrScan })
    if (isLink) data.click_count += 1
    else data.view_count += 1
  }
  return redirect
    ? { status: 302, headers: { location: redirect.destination_url } }
    : { status: 200, data: `<title>${data.title}</title>` }
}

function submitGate(request: FakeRequest): FakeResponse {
  const target = findTarget(request)
  if (!target) return NOTICES.not_found
  const password = new URLSearchParams(String(request.body)).get("password")
  if (password !== null && password !== target.password) {
    return { status: 403, data: "That password isn’t right. Try again." }
  }
  const cookie = `access-${target.data.id}=${crypto.randomUUID()}`
  grants.set(cookie, {
    expiresAt: request.state.getTime().getTime() + GRANT_LIFETIME_MILLISECONDS,
    password: target.password,
    passedGates: [...listPassedGates(request, target), password === null ? "warning" : "password"],
  })
  return { status: 303, headers: { location: `/${target.data.slug}`, "set-cookie": cookie } }
}

export const redirectRoutes: Route[] = [
  { method: "get", template: "/{slug}", handle: openTarget },
  { method: "post", template: "/{slug}", handle: submitGate },
]
