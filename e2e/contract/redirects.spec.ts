import { devices, expect, test } from "@playwright/test"

import type { Schemas } from "@/services/api/types"

import { type Backend, describeContract } from "./backends"

const DEFAULT_URL = "https://example.org/"
const OTHER_URL = "https://example.org/other"
const PAST = "2020-01-01T00:00:00Z"

type LinkFields = Partial<Schemas["LinkCreate"]>

async function createLink({ signIn, httpClient }: Backend, fields: LinkFields) {
  const api = await signIn()
  const link = await api.post("/api/links", { body: { destination_url: DEFAULT_URL, ...fields } })
  const options = { maxRedirects: 0, validateStatus: () => true }
  return {
    openLink: (headers: Record<string, string> = {}) =>
      httpClient.get(`/${link.slug}`, {
        ...options,
        headers: { "User-Agent": devices["Pixel 7"].userAgent, ...headers },
      }),
    submitPassword: (password: string) =>
      httpClient.post(`/${link.slug}`, new URLSearchParams({ password }), options),
    getClickCount: async () =>
      (await api.get("/api/links/{link_id}", { path: { link_id: link.id } })).click_count,
  }
}

describeContract((getBackend) => {
  test("a redirect counts one click", async () => {
    const { openLink, getClickCount } = await createLink(getBackend(), {})

    expect((await openLink()).headers.location).toBe(DEFAULT_URL)
    await expect.poll(getClickCount).toBe(1)
  })

  const statusCases: [string, LinkFields, number][] = [
    ["scheduled", { start_at: "2999-01-01T00:00:00Z" }, 403],
    ["expired", { end_at: PAST }, 410],
    ["expired with a fallback", { end_at: PAST, fallback_url: OTHER_URL }, 302],
    ["disabled", { enabled: false, end_at: PAST, fallback_url: OTHER_URL }, 404],
    ["sensitive", { sensitive: true }, 200],
  ]
  for (const [name, fields, expected] of statusCases) {
    test(`a link that is ${name} answers ${expected}`, async () => {
      const { openLink } = await createLink(getBackend(), fields)

      expect((await openLink()).status).toBe(expected)
    })
  }

  const ruleCases = [
    { kind: "country", value: "DE" },
    { kind: "language", value: "de" },
    { kind: "device", value: "phone" },
    { kind: "os", value: "android" },
  ] as const
  for (const condition of ruleCases) {
    test(`a rule by ${condition.kind} selects its address`, async () => {
      const rules = [{ ...condition, url: OTHER_URL }]
      const { openLink } = await createLink(getBackend(), { rules })
      const response = await openLink({ "CF-IPCountry": "DE", "Accept-Language": "de-AT,en" })

      expect(response.headers.location).toBe(OTHER_URL)
    })
  }

  test("a bot does not use up a click limit", async () => {
    const { openLink } = await createLink(getBackend(), { click_limit: 1 })
    const responses = [
      await openLink({ "User-Agent": "Googlebot/2.1 (+http://www.google.com/bot.html)" }),
      await openLink(),
      await openLink(),
    ]

    expect(responses.map(({ status }) => status)).toEqual([200, 302, 410])
  })

  test("a wrong password is refused", async () => {
    const { submitPassword } = await createLink(getBackend(), { password: "abcd" })

    expect((await submitPassword("wrong")).status).toBe(403)
  })

  test("the right password gives a cookie that passes the gate", async () => {
    const { openLink, submitPassword } = await createLink(getBackend(), { password: "abcd" })
    const [cookie] = String((await submitPassword("abcd")).headers["set-cookie"]).split(";")

    expect((await openLink({ Cookie: cookie! })).headers.location).toBe(DEFAULT_URL)
  })
})
