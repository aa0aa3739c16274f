import { act, screen, waitFor, within } from "@testing-library/react-native"
import { Modal } from "react-native"

import { SESSION_STORAGE_KEY, useSessionStore } from "@/hooks/use-session"
import { useToastStore } from "@/hooks/use-toast"
import { createTestContext, openTab, pressButton, renderApp } from "@/testing/render-app"

async function openLinkList() {
  const context = await createTestContext()
  const body = { destination_url: "https://example.org/", slug: "spring" }
  await context.api.post("/api/links", { body })
  renderApp(context)
  await openTab("Links")
  await screen.findByText("spring")
  return context
}

function waitForStoredCache({ services }, text: string) {
  return waitFor(() => expect(services.storage.items.get("user:query-cache")).toContain(text))
}

test("the stored cache loses the user's links at sign-out", async () => {
  const context = await openLinkList()
  await waitForStoredCache(context, "spring")
  act(() => useSessionStore.setState({ session: null }))
  await waitForStoredCache(context, "short_domain")

  await waitFor(() =>
    expect(context.services.storage.items.get("user:query-cache")).not.toContain("spring"),
  )
})

test("a cache that outlived its token is not shown to the next user", async () => {
  const context = await openLinkList()
  await waitForStoredCache(context, '"links","list"')
  screen.unmount()
  await context.services.secureStorage.removeItem(SESSION_STORAGE_KEY)
  renderApp(context)
  await screen.findByText("Send me a code")
  act(() => useSessionStore.setState({ session: context.fakeApi.signIn("next@example.org") }))
  await openTab("Links")

  expect(await screen.findByText("No links yet")).toBeOnTheScreen()
})

test("a toast is drawn once, inside the open sheet", async () => {
  await openLinkList()
  await pressButton("Sort")
  act(() => useToastStore.setState({ toast: { kind: "error", message: "Failed" } }))
  const sheet = screen.UNSAFE_getAllByType(Modal).find((modal) => modal.props.visible)

  expect(screen.getAllByText("Failed")).toEqual([within(sheet).getByText("Failed")])
})
