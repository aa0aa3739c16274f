import { fireEvent, screen } from "@testing-library/react-native"

import { createTestContext, openTab, pressButton, renderApp } from "@/testing/render-app"

const BODY = { name: "Poster", template: "url", payload: { url: "https://example.org/" } } as const

test("a confirmed deletion removes the code", async () => {
  const context = await createTestContext()
  await context.api.post("/api/qr", { body: BODY })
  renderApp(context)
  await openTab("QR codes")
  fireEvent(await screen.findByRole("button", { name: /Poster/ }), "accessibilityAction", {
    nativeEvent: { actionName: "delete" },
  })
  await pressButton("Delete")

  expect(await screen.findByText("No QR codes yet")).toBeOnTheScreen()
})

test("a code whose link was deleted is marked as broken", async () => {
  const context = await createTestContext()
  const link = await context.api.post("/api/links", { body: { destination_url: "example.org" } })
  await context.api.post("/api/qr", { body: { ...BODY, link_id: link.id } })
  await context.api.delete("/api/links/{link_id}", { path: { link_id: link.id } })
  renderApp(context)
  await openTab("QR codes")

  expect(await screen.findByText("Broken")).toBeOnTheScreen()
})
