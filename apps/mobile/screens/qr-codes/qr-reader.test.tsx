import { act, screen, waitFor } from "@testing-library/react-native"

import { createTestContext, openTab, pressButton, renderApp } from "@/testing/render-app"

async function openReader({ isDenied = false } = {}) {
  const context = await createTestContext()
  context.services.camera.isDenied = isDenied
  renderApp(context)
  await openTab("QR codes")
  await pressButton("Scan a code")
  if (!isDenied) await waitFor(() => expect(context.services.camera.viewfinder).not.toBeNull())
  return context.services
}

test("a scanned URL is shown and not opened", async () => {
  const { camera, browser } = await openReader()
  act(() => camera.viewfinder!.onScan("https://example.org/a"))
  await screen.findByText("https://example.org/a")

  expect(browser.openedUrls).toEqual([])
})

test("Open link opens the scanned URL", async () => {
  const { camera, browser } = await openReader()
  act(() => camera.viewfinder!.onScan("https://example.org/a"))
  await pressButton("Open link")

  expect(browser.openedUrls).toEqual(["https://example.org/a"])
})

test("the torch button lights the torch", async () => {
  const { camera } = await openReader()
  await pressButton("Turn torch on")

  expect(camera.viewfinder?.isTorchOn).toBe(true)
})

test("a denied camera is explained", async () => {
  await openReader({ isDenied: true })

  expect(await screen.findByText("Camera access is off")).toBeOnTheScreen()
})
