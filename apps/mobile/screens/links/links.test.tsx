import { act, fireEvent, screen, waitFor } from "@testing-library/react-native"

import type { Schemas } from "@/services/api/types"
import { createTestContext, fillField, openTab, pressButton, renderApp } from "@/testing/render-app"

async function openLinkList(fields: Partial<Schemas["LinkCreate"]> = {}) {
  const context = await createTestContext()
  const body = { destination_url: "https://example.org/sale", slug: "spring", ...fields }
  await context.api.post("/api/links", {
    body: { destination_url: "https://a.example", slug: "lunch" },
  })
  const link = await context.api.post("/api/links", { body })
  renderApp(context)
  await openTab("Links")
  await screen.findByPlaceholderText("Search links")
  return { ...context, link }
}

async function openLinkDetail(fields: Partial<Schemas["LinkCreate"]> = {}) {
  const context = await openLinkList(fields)
  await pressButton(/spring/)
  return context
}

async function waitForOnlyRow(slug: string) {
  await waitFor(() =>
    expect(screen.getAllByRole("button", { name: /spring|lunch/ })).toHaveLength(1),
  )
  expect(screen.getByRole("button", { name: new RegExp(slug) })).toBeOnTheScreen()
}

describe("list", () => {
  test("search narrows the list", async () => {
    await openLinkList()
    await fillField("Search links", "sale")
    await waitForOnlyRow("spring")
  })

  test("a status chip narrows the list", async () => {
    await openLinkList({ enabled: false })
    fireEvent.press(screen.getAllByRole("button", { name: "Active" })[0]!)
    await waitForOnlyRow("lunch")
  })

  test("a tag narrows the list", async () => {
    await openLinkList({ tags: ["print"] })
    await pressButton("Filter by tag")
    await pressButton(/#print/)
    await waitForOnlyRow("spring")
  })

  test("a confirmed deletion removes the row", async () => {
    await openLinkList()
    fireEvent(await screen.findByRole("button", { name: /spring/ }), "longPress")
    await waitFor(() => expect(screen.getByRole("button", { name: "Delete" })).toBeEnabled())
    await pressButton("Delete")
    await waitForOnlyRow("lunch")
  })
})

describe("detail", () => {
  test("Copy puts the short URL on the clipboard", async () => {
    const { services } = await openLinkDetail()
    await pressButton("Copy")

    expect(await services.clipboard.readText()).toBe("https://way.example/spring")
  })

  test("the switch disables the link", async () => {
    const { fakeApi, link } = await openLinkDetail()
    fireEvent(await screen.findByLabelText("Link is on"), "valueChange", false)
    await screen.findByText("Link switched off")

    expect(fakeApi.state.links.get(link.id)?.data.enabled).toBe(false)
  })

  test("Try it names the rule that matches the chosen device", async () => {
    await openLinkDetail({ rules: [{ kind: "os", value: "android", url: "https://a.example/" }] })
    await pressButton("Try it")
    await screen.findByText("No rule matches. This is the link’s destination.")
    await pressButton(/Device/)
    await pressButton("Android phone")

    expect(await screen.findByText("Rule 1 is the first to match: On Android.")).toBeOnTheScreen()
  })

  test("deletion warns about a QR code that uses the link", async () => {
    const { api, link } = await openLinkDetail()
    await api.post("/api/qr", {
      body: { name: "Poster", template: "url", payload: { url: link.short_url }, link_id: link.id },
    })
    await pressButton("Delete link")

    expect(await screen.findByText(/The QR code “Poster” uses this link/)).toBeOnTheScreen()
  })

  test("a duplicate keeps the password", async () => {
    const { fakeApi } = await openLinkDetail({ password: "abcd" })
    await pressButton("Duplicate")
    await fillField("Short link", "autumn")
    await pressButton("Create link")
    await screen.findByText("Link created")

    expect([...fakeApi.state.links.values()].at(-1)).toMatchObject({
      password: "abcd",
      data: { slug: "autumn" },
    })
  })
})

test("after an offline cold start, the list and a detail come from the stored cache", async () => {
  const context = await openLinkList()
  await waitFor(async () =>
    expect(await context.services.storage.getItem("user:query-cache")).toContain('"links","list"'),
  )
  screen.unmount()
  context.fakeApi.state.isReachable = false
  act(() => context.services.network.setConnected(false))
  renderApp(context)
  await openTab("Links")
  await pressButton(/spring/)

  expect(await screen.findByText("Where visitors go")).toBeOnTheScreen()
  expect(screen.getByText(/^Offline\./)).toBeOnTheScreen()
})
