import { screen } from "@testing-library/react-native"

import { createTestContext, fillField, pressButton, renderApp } from "@/testing/render-app"

async function openHome() {
  const context = await createTestContext()
  renderApp(context)
  await screen.findByText("Make your first link")
  return context
}

test("a new account is led to the link editor", async () => {
  await openHome()
  await pressButton("Create a link")

  expect(await screen.findByLabelText("Destination")).toBeOnTheScreen()
})

test("Shorten creates a link and copies its short URL", async () => {
  const { api, services } = await openHome()
  await fillField("Long link", "example.org/sale ")
  await pressButton("Shorten")
  await screen.findByRole("button", { name: "Links: 1" })

  expect((await api.get("/api/links", {})).items).toMatchObject([
    { destination_url: "https://example.org/sale", short_url: await services.clipboard.readText() },
  ])
})

test("an invalid address is explained and kept", async () => {
  await openHome()
  await fillField("Long link", "sale")
  await pressButton("Shorten")

  expect(await screen.findByText(/Enter a web address/)).toBeOnTheScreen()
  expect(screen.getByLabelText("Long link")).toHaveDisplayValue("sale")
})

test("a card opens its list", async () => {
  await openHome()
  await pressButton("Links: 0")

  expect(await screen.findByText("No links yet")).toBeOnTheScreen()
})
