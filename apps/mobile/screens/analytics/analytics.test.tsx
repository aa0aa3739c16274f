import { focusManager } from "@tanstack/react-query"
import { act, screen, waitFor } from "@testing-library/react-native"
import { subDays } from "date-fns/subDays"

import type { FakeVisit } from "@/dev/fake-api/state"
import { createTestContext, openTab, pressButton, renderApp } from "@/testing/render-app"

const DEFAULT_VISIT = {
  country: null,
  os: null,
  browser: null,
  device: "phone",
  language: null,
  referrerHost: null,
  destinationUrl: null,
  isQrScan: false,
}

async function openAnalytics(visits: Partial<FakeVisit>[]) {
  const context = await createTestContext()
  const link = await context.api.post("/api/links", { body: { destination_url: "example.org" } })
  function addVisit(visit: Partial<FakeVisit>) {
    const defaults = { ...DEFAULT_VISIT, targetId: link.id, at: new Date() }
    context.fakeApi.state.visits.push({ ...defaults, ...visit })
  }
  visits.forEach(addVisit)
  renderApp(context)
  await pressButton(/Clicks in the last 7 days/)
  return { ...context, addVisit }
}

afterEach(() => act(() => focusManager.setFocused(undefined)))

test("rankings show names instead of codes", async () => {
  await openAnalytics([{ isQrScan: true, country: "DE", language: "pt" }, {}])
  expect(await screen.findByLabelText("QR scans: 1, 50%")).toBeOnTheScreen()
  await pressButton("Countries")
  expect(screen.getByLabelText("Germany: 1, 50%")).toBeOnTheScreen()
  await pressButton("Languages")
  expect(screen.getByLabelText("Portuguese: 1, 50%")).toBeOnTheScreen()
})

test("an empty range says so, and a longer one finds older visits", async () => {
  await openAnalytics([{ at: subDays(new Date(), 20) }])
  expect(await screen.findByText("No visits in this range")).toBeOnTheScreen()
  await openTab("30 days")

  expect(await screen.findByLabelText("Direct: 1, 100%")).toBeOnTheScreen()
})

test("the export shares the range as a UTF-8 CSV file", async () => {
  const { services } = await openAnalytics([{}])
  await pressButton("Export as CSV")

  await waitFor(() =>
    expect(services.sharing.files).toMatchObject([
      { name: "waypost-7-days.csv", contents: expect.stringMatching(/^\uFEFFBreakdown/) },
    ]),
  )
})

test("the socket closes in the background, and the screen catches up on return", async () => {
  const { services, addVisit } = await openAnalytics([{}])
  const { listeners } = services.realtime
  await screen.findByLabelText("Direct: 1, 100%")
  act(() => focusManager.setFocused(false))
  expect(listeners.size).toBe(0)

  addVisit({})
  act(() => focusManager.setFocused(true))
  act(() => listeners.forEach((listener) => listener.onRefetch()))
  expect(await screen.findByLabelText("Direct: 2, 100%")).toBeOnTheScreen()
})
