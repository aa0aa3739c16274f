import { act, screen } from "@testing-library/react-native"

import type { Schemas } from "@/services/api/types"
import { createTestContext, fillField, openTab, pressButton, renderApp } from "@/testing/render-app"

const RULES: Schemas["Rule"][] = [
  { kind: "country", value: "DE", url: "https://example.de/" },
  { kind: "device", value: "phone", url: "https://m.example.org/" },
]

async function openEditor(fields: Partial<Schemas["LinkCreate"]> = {}) {
  const context = await createTestContext()
  const body = { destination_url: "https://example.org/sale", slug: "spring", ...fields }
  const { id } = await context.api.post("/api/links", { body })
  renderApp(context)
  await openTab("Links")
  await pressButton(/spring/)
  await pressButton("Edit")

  async function saveLink() {
    await pressButton("Save")
    await screen.findByText("Link saved")
    return context.fakeApi.state.links.get(id)!
  }
  return { ...context, saveLink }
}

test("a taken slug is shown before saving", async () => {
  const { api } = await openEditor()
  await api.post("/api/links", { body: { destination_url: "https://a.example/", slug: "menu" } })
  await fillField("Short link", "Menu")

  expect(await screen.findByText("Slug taken")).toBeOnTheScreen()
})

test("the suggested title is used on request", async () => {
  const { saveLink } = await openEditor()
  await pressButton("Use “Example Bakery”")

  expect((await saveLink()).data.title).toBe("Example Bakery")
})

test("a moved rule is saved with its edited address", async () => {
  const { saveLink } = await openEditor({ rules: RULES })
  await pressButton(/Targeting/)
  await fillField("Rule 2 goes to", "phone.example")
  await pressButton("Move rule 2 up")
  await pressButton("Done")

  const expected = [{ ...RULES[1], url: "https://phone.example" }, RULES[0]]
  expect((await saveLink()).data.rules).toEqual(expected)
})

test("weights are shown as percentages", async () => {
  await openEditor()
  await pressButton(/A\/B rotation/)
  await pressButton("Add a second destination")
  await fillField("Weight of A", "3")
  await fillField("Weight of B", "1")

  expect(await screen.findByText("75%")).toBeOnTheScreen()
})

test("a campaign value is added to every address", async () => {
  const { saveLink } = await openEditor({ rules: RULES.slice(0, 1) })
  await pressButton(/Campaign/)
  await fillField("Source", "mail")
  await pressButton("Done")

  expect((await saveLink()).data).toMatchObject({
    destination_url: "https://example.org/sale?utm_source=mail",
    rules: [{ url: "https://example.de/?utm_source=mail" }],
  })
})

test("a tag that is typed but not added is kept", async () => {
  const { saveLink } = await openEditor()
  await pressButton(/Tags/)
  await fillField("New tag", "#print ")
  await pressButton("Done")

  expect((await saveLink()).data.tags).toEqual(["print"])
})

test.each([
  { action: "kept", text: "", button: "Done", expected: "abcd" },
  { action: "replaced", text: "wxyz", button: "Done", expected: "wxyz" },
  { action: "removed", text: "", button: "Remove password", expected: null },
])("a password can be $action", async ({ text, button, expected }) => {
  const { saveLink } = await openEditor({ password: "abcd" })
  await pressButton(/Password/)
  await fillField("New password", text)
  await pressButton(button)

  expect((await saveLink()).password).toBe(expected)
})

test.each([
  { row: /Schedule and limit/, label: "Click limit", text: "0" },
  { row: /Password/, label: "New password", text: "abc" },
])("saving reopens the sheet with an invalid $label", async ({ row, label, text }) => {
  await openEditor({ password: "abcd" })
  await pressButton(row)
  await fillField(label, text)
  await pressButton("Done")
  await pressButton("Save")

  expect(await screen.findByLabelText(label)).toHaveDisplayValue(text)
})

test("a failed save keeps the typed text", async () => {
  const { fakeApi } = await openEditor()
  await fillField("Title", "Summer sale")
  fakeApi.state.delayMilliseconds = 20_000
  await pressButton("Save")
  await screen.findByText(/took too long/)

  expect(screen.getByDisplayValue("Summer sale")).toBeOnTheScreen()
})

test("closing an edited form asks before discarding", async () => {
  await openEditor()
  await fillField("Destination", "example.com")
  await pressButton("Close")

  expect(await screen.findByText("Discard changes?")).toBeOnTheScreen()
})

test("saving is disabled offline", async () => {
  const { services } = await openEditor()
  act(() => services.network.setConnected(false))

  expect(screen.getByRole("button", { name: "Save" })).toBeDisabled()
})

test("a share that launches the app opens the editor with its address", async () => {
  const context = await createTestContext()
  context.services.incomingShares.share("Look at https://example.org/shared.")
  renderApp(context)

  expect(await screen.findByDisplayValue("https://example.org/shared")).toBeOnTheScreen()
})
