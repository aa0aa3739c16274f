import { act, fireEvent, screen, waitFor } from "@testing-library/react-native"

import { createTestContext, pressButton, renderApp, type TestContext } from "@/testing/render-app"

const CSV_FILE = { name: "bitly.csv", byteCount: 300, formDataPart: new Blob([]) }

async function openScreen(): Promise<TestContext> {
  const context = await createTestContext()
  context.services.documentPicker.nextDocument = CSV_FILE
  renderApp(context)
  // The drawer reveals its content through animated props, which Jest does not apply.
  fireEvent.press(await screen.findByText("Import and export", { includeHiddenElements: true }))
  await screen.findByText("Bring your links in")
  return context
}

test("the preview gives each row's outcome and saves nothing", async () => {
  const { api } = await openScreen()

  await pressButton("Choose a CSV file")

  expect(await screen.findByText("Slug “admin”: That name is reserved.")).toBeOnTheScreen()
  expect(screen.getByLabelText("To import: 2")).toBeOnTheScreen()
  expect((await api.get("/api/links", {})).items).toEqual([])
})

test("a filter narrows the preview to the rows with a problem", async () => {
  await openScreen()
  await pressButton("Choose a CSV file")

  await pressButton("Problems")

  expect(screen.getByText("/admin")).toBeOnTheScreen()
  expect(screen.queryByText("/tea")).toBeNull()
})

test("a failed import keeps the preview and can be retried", async () => {
  const { fakeApi } = await openScreen()
  await pressButton("Choose a CSV file")
  await screen.findByText("/tea")
  fakeApi.state.delayMilliseconds = 120_000
  await pressButton("Import 2 links")
  await screen.findByText(/took too long/)
  fakeApi.state.delayMilliseconds = 0

  await pressButton("Retry")

  expect(await screen.findByLabelText("Imported: 2")).toBeOnTheScreen()
})

test("a file over 20 MB is refused with its reason", async () => {
  const { services } = await openScreen()
  services.documentPicker.nextDocument = { ...CSV_FILE, byteCount: 20_000_001 }

  await pressButton("Choose a CSV file")

  expect(await screen.findByText(/over 20 MB/)).toBeOnTheScreen()
})

test("the export is shared as a CSV file that starts with a byte order mark", async () => {
  const { api, services } = await openScreen()
  await api.post("/api/links", { body: { slug: "tea", destination_url: "https://example.org/" } })

  await pressButton("Export all links")

  await waitFor(() => expect(services.sharing.files).toHaveLength(1))
  expect(services.sharing.files[0]).toEqual({
    name: expect.stringMatching(/^waypost-links-[\d-]+\.csv$/),
    mimeType: "text/csv",
    contents: expect.stringMatching(/^\uFEFF"Slug".*"tea"/s),
  })
})

test("importing and exporting are disabled offline", async () => {
  const { services } = await openScreen()

  act(() => services.network.setConnected(false))

  expect(await screen.findByRole("button", { name: "Choose a CSV file" })).toBeDisabled()
  expect(screen.getByRole("button", { name: "Export all links" })).toBeDisabled()
})
