import { act, fireEvent, screen } from "@testing-library/react-native"

import { createPageContext, setSwitch } from "@/testing/pages"
import { fillField, openTab, pressButton, renderApp } from "@/testing/render-app"

async function openPageList() {
  const context = await createPageContext()
  renderApp(context)
  await openTab("Pages")
  await screen.findByText("Night Lanterns")
  return context
}

test("a search without a match says so", async () => {
  await openPageList()
  await fillField("Search pages", "zebra")

  expect(await screen.findByText("No matching pages")).toBeOnTheScreen()
})

test("deleting the last page shows the empty state", async () => {
  await openPageList()
  fireEvent(screen.getByRole("button", { name: /lanterns/ }), "longPress")
  await pressButton("Delete")

  expect(await screen.findByText("No pages yet")).toBeOnTheScreen()
})

test("the detail's switch turns the page off", async () => {
  const { getSavedPage } = await openPageList()
  await pressButton(/lanterns/)
  await setSwitch("Page is on", false)
  await screen.findByText("Page switched off")

  expect(getSavedPage().status).toBe("disabled")
})

test("the detail lists the taps per button", async () => {
  const { getSavedPage } = await openPageList()
  getSavedPage().view_count = 12
  await pressButton(/lanterns/)

  expect(await screen.findByLabelText("Tickets: 12, 100%")).toBeOnTheScreen()
})

test("a listed page can be copied offline before it was ever opened", async () => {
  const { services } = await openPageList()
  act(() => services.network.setConnected(false))
  await pressButton(/lanterns/)
  await pressButton("Copy")

  expect(await services.clipboard.readText()).toBe("https://way.example/lanterns")
})
