import { screen, waitFor } from "@testing-library/react-native"

import { createTestContext, fillField, pressButton, renderApp } from "@/testing/render-app"

async function requestCode() {
  const context = await createTestContext({ isSignedIn: false })
  renderApp(context)
  await fillField("Email", " Ada@Example.org ")
  await pressButton("Send me a code")
  await screen.findByText("Check your email")
  return { ...context, code: context.fakeApi.state.codes.get("ada@example.org") }
}

test("the emailed code signs in and stores the session securely", async () => {
  const { services, code } = await requestCode()
  await fillField("6-digit code", code)

  await waitFor(() =>
    expect(services.secureStorage.items.get("session")).toContain("ada@example.org"),
  )
})

test("an incorrect code shows an error", async () => {
  const { code } = await requestCode()
  await fillField("6-digit code", code === "000000" ? "000001" : "000000")

  expect(await screen.findByText(/That code isn’t right/)).toBeOnTheScreen()
})

test("a code pasted after an incorrect one replaces it", async () => {
  const { code } = await requestCode()
  const incorrectCode = code === "000000" ? "000001" : "000000"
  await fillField("6-digit code", incorrectCode)
  await screen.findByText(/That code isn’t right/)
  await fillField("6-digit code", incorrectCode + code)

  expect(await screen.findByText("Make your first link")).toBeOnTheScreen()
})

test("a 401 signs out and clears the user's stored data", async () => {
  const context = await createTestContext()
  await context.services.storage.setItem("user:draft", "secret")
  context.fakeApi.state.userIdsByToken.clear()
  renderApp(context)
  await screen.findByText("Send me a code")

  await waitFor(() => expect(context.services.storage.items.has("user:draft")).toBe(false))
})
