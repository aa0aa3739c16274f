import { act, screen } from "@testing-library/react-native"

import { createTestContext, fillField, openTab, pressButton, renderApp } from "@/testing/render-app"

async function openLinkList() {
  const context = await createTestContext()
  await context.api.post("/api/links", {
    body: { destination_url: "https://example.org/sale", slug: "spring" },
  })
  renderApp(context)
  await openTab("Links")
  return context
}

test("Copy puts the short URL on the clipboard", async () => {
  const { services } = await openLinkList()
  await pressButton(/spring/)
  await pressButton("Copy")

  expect(await services.clipboard.readText()).toBe("https://way.example/spring")
})

test("a taken slug shows 'Slug taken'", async () => {
  await openLinkList()
  await pressButton("New link")
  await fillField("Destination", "example.com")
  await fillField("Short link", "Spring")
  await pressButton("Create link")

  expect(await screen.findByText("Slug taken")).toBeOnTheScreen()
})

test("closing an edited form asks before discarding", async () => {
  await openLinkList()
  await pressButton("New link")
  await fillField("Destination", "example.com")
  await pressButton("Close")

  expect(await screen.findByText("Discard changes?")).toBeOnTheScreen()
})

test("saving is disabled offline", async () => {
  const { services } = await openLinkList()
  await pressButton("New link")
  act(() => services.network.setConnected(false))

  expect(screen.getByRole("button", { name: "Create link" })).toBeDisabled()
})
