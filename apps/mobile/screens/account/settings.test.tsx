import { fireEvent, screen, waitFor } from "@testing-library/react-native"

import { createTestContext, openTab, pressButton, renderApp } from "@/testing/render-app"

async function openSettings() {
  const context = await createTestContext()
  await context.services.storage.setItem("user:draft", "secret")
  renderApp(context)
  // The drawer reveals its content through animated props, which Jest does not apply.
  fireEvent.press(await screen.findByText("Settings", { includeHiddenElements: true }))
  await screen.findByText("Default domain")
  return context
}

test("shows the server's short domain", async () => {
  await openSettings()

  expect(await screen.findByText("way.example")).toBeOnTheScreen()
})

test("the chosen appearance is stored on the device", async () => {
  const { services } = await openSettings()
  await openTab("Dark")

  expect(services.storage.items.get("device:appearance")).toBe('"dark"')
})

test("signing out everywhere revokes another device's token", async () => {
  const { fakeApi } = await openSettings()
  fakeApi.signIn("owner@example.org")
  await pressButton("Sign out everywhere")
  await screen.findByText("Sign out everywhere?")
  await pressButton("Sign out everywhere")
  await screen.findByText("Send me a code")

  expect(fakeApi.state.userIdsByToken.size).toBe(0)
})

test("cancelling the confirmation keeps the account", async () => {
  const { fakeApi } = await openSettings()
  await pressButton("Delete account")
  await pressButton("Cancel")

  expect(screen.queryByText("Delete your account?")).toBeNull()
  expect(fakeApi.state.usersByEmail.size).toBe(1)
})

test("deleting the account clears the device", async () => {
  const { services } = await openSettings()
  await pressButton("Delete account")
  await pressButton("Delete everything")
  await screen.findByText("Send me a code")

  await waitFor(() => expect(services.storage.items.has("user:draft")).toBe(false))
  expect(services.secureStorage.items.size).toBe(0)
})

test("a failed deletion is reported, and keeps the session", async () => {
  const { fakeApi, services } = await openSettings()
  await pressButton("Delete account")
  fakeApi.state.isReachable = false
  await pressButton("Delete everything")

  expect(await screen.findByText(/Can’t reach the server/)).toBeOnTheScreen()
  expect(services.secureStorage.items.has("session")).toBe(true)
})
