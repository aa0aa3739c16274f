import { devices, expect, test } from "@playwright/test"

import { describeContract } from "./backends"

const body = { destination_url: "https://example.org/" }

describeContract((getBackend) => {
  test("a visit is counted today and in every ranking", async () => {
    const { httpClient, signIn } = getBackend()
    const api = await signIn()
    const link = await api.post("/api/links", { body })
    await httpClient.get(`/${link.slug}`, {
      maxRedirects: 0,
      validateStatus: (status) => status === 302,
      headers: {
        "User-Agent": devices["Pixel 7"].userAgent,
        "Accept-Language": "de-AT,en;q=0.8",
        "CF-IPCountry": "AT",
      },
    })
    const query = { target: link.id, range: 30, tz: "Asia/Calcutta" } as const
    const fetchReport = () => api.get("/api/analytics", { query })
    await expect.poll(async () => (await fetchReport()).total_count).toBe(1)

    const report = await fetchReport()
    expect(report.daily_counts).toHaveLength(30)
    expect(report).toMatchObject({
      target: { slug: link.slug, target_type: "link" },
      referrers: [{ value: null, visit_count: 1, is_remainder: false }],
      countries: [{ value: "AT" }],
      operating_systems: [{ value: "Android" }],
      browsers: [{ value: "Chrome" }],
      languages: [{ value: "de" }],
      devices: [{ value: "phone" }],
      destinations: [{ value: body.destination_url }],
    })
  })

  test("an unknown time zone is a 422", async () => {
    const api = await getBackend().signIn()

    await expect(api.get("/api/analytics", { query: { tz: "Mars/Base" } })).rejects.toMatchObject({
      status: 422,
    })
  })

  test("another owner's analytics are a 404", async () => {
    const { signIn } = getBackend()
    const link = await (await signIn()).post("/api/links", { body })
    const otherApi = await signIn()

    await expect(
      otherApi.get("/api/analytics", { query: { target: link.id } }),
    ).rejects.toMatchObject({ status: 404 })
  })
})
