import { act, fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native"

import { getPresetTheme } from "@/lib/pages/theme"
import { createPageContext, openPageEditor, type PageTestContext, savePage } from "@/testing/pages"
import { fillField, openTab, pressButton, renderApp } from "@/testing/render-app"

async function openEditor(...fields: Parameters<typeof createPageContext>) {
  const context = await createPageContext(...fields)
  await openPageEditor(context)
  return context
}

async function editProfile(label: string, text: string) {
  await userEvent.press(await screen.findByTestId("profile-card"))
  await fillField(label, text)
  await pressButton("Done")
}

function readDraft({ services, pageId }: PageTestContext) {
  return services.storage.getItem(`user:page-draft:${pageId}`)
}

async function renameAndWaitForDraft(context: PageTestContext) {
  await editProfile("Title", "Day Lanterns")
  await waitFor(async () => expect(await readDraft(context)).toContain("Day Lanterns"))
}

async function restartInEditor(context: PageTestContext) {
  screen.unmount()
  await openPageEditor(context)
}

test("a template's blocks say what they still need", async () => {
  renderApp(await createPageContext())
  await openTab("Pages")
  await pressButton("New page")
  await pressButton(/^Café/)

  expect(screen.getByRole("button", { name: /^See the menu/ })).toHaveTextContent(
    /Enter a web address/,
  )
})

test("a preset replaces the whole theme", async () => {
  const { getSavedPage } = await openEditor()
  await openTab("Design")
  await userEvent.press(screen.getByRole("radio", { name: "Midnight" }))
  await savePage()

  expect(getSavedPage().theme).toEqual(getPresetTheme("midnight"))
})

test("low contrast is warned about", async () => {
  await openEditor({ theme: { text: "#eeeeee" } })
  await openTab("Design")

  expect(screen.getByText(/text is hard to read/)).toBeOnTheScreen()
})

test("a save keeps the stored password", async () => {
  const { getSavedPage } = await openEditor({ password: "abcd" })
  await savePage()

  expect(getSavedPage().has_password).toBe(true)
})

test("a slug that the server refuses reopens its field", async () => {
  const { api } = await openEditor()
  await editProfile("Page address", "spring")
  await api.post("/api/links", { body: { destination_url: "https://example.org", slug: "spring" } })
  await pressButton("Save")

  expect(await screen.findByLabelText("Page address")).toHaveDisplayValue("spring")
})

test("Preview of an unchanged page opens the in-app browser", async () => {
  const { services, pageId } = await openEditor()
  await screen.findByTestId("profile-card")
  await pressButton("Preview")

  await waitFor(() =>
    expect(services.browser.openedUrls).toEqual([`https://way.example/app/previews/${pageId}`]),
  )
})

test("Preview of a changed page shows the unsaved content", async () => {
  await openEditor()
  await editProfile("Title", "Renamed")
  await pressButton("Preview")

  expect(await screen.findByLabelText("Page preview")).toHaveTextContent(/Renamed/)
})

test("an email link in the preview opens outside the in-app browser", async () => {
  const { services } = await openEditor()
  services.browser.openInApp = () => Promise.reject(new Error("url must be http or https"))
  await editProfile("Title", "Renamed")
  await pressButton("Preview")
  fireEvent(await screen.findByLabelText("Page preview"), "linkPress", "mailto:a@example.org")

  expect(services.browser.openedUrls).toEqual(["mailto:a@example.org"])
})

test("a preview that fails to load can be retried", async () => {
  await openEditor()
  await editProfile("Title", "Renamed")
  await pressButton("Preview")
  fireEvent(await screen.findByLabelText("Page preview"), "error")
  await pressButton("Retry")

  expect(await screen.findByLabelText("Page preview")).toBeOnTheScreen()
})

test("saving is disabled offline", async () => {
  const { services } = await openEditor()
  await screen.findByTestId("profile-card")
  act(() => services.network.setConnected(false))

  expect(screen.getByRole("button", { name: "Save" })).toBeDisabled()
})

describe("drafts", () => {
  test("an interrupted edit can be saved after a restart", async () => {
    const context = await openEditor()
    await renameAndWaitForDraft(context)
    await restartInEditor(context)
    await savePage()

    expect(context.getSavedPage().title).toBe("Day Lanterns")
  })

  test("closing a restored edit asks first", async () => {
    const context = await openEditor()
    await renameAndWaitForDraft(context)
    await restartInEditor(context)
    await screen.findByText("Unsaved changes restored.")
    await pressButton("Close")

    expect(await screen.findByText("Discard changes?")).toBeOnTheScreen()
  })

  test("Start over returns to the saved page", async () => {
    const context = await openEditor()
    await renameAndWaitForDraft(context)
    await restartInEditor(context)
    await pressButton("Start over")

    expect(screen.getByTestId("profile-card")).toHaveTextContent(/Night Lanterns/)
    expect(await readDraft(context)).toBeNull()
  })

  test("a typed password is not stored", async () => {
    const context = await openEditor()
    await openTab("Settings")
    await pressButton(/^Password/)
    await fillField("Password", "open-sesame")
    await waitFor(async () => expect(await readDraft(context)).not.toBeNull())

    expect(await readDraft(context)).not.toContain("open-sesame")
  })

  test("a save removes the draft", async () => {
    const context = await openEditor()
    await renameAndWaitForDraft(context)
    await savePage()

    expect(await readDraft(context)).toBeNull()
  })

  test("a discard removes the draft", async () => {
    const context = await openEditor()
    await renameAndWaitForDraft(context)
    await pressButton("Close")
    await pressButton("Discard")

    expect(await readDraft(context)).toBeNull()
  })
})
