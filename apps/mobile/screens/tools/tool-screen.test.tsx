import { act, screen, userEvent, waitFor } from "@testing-library/react-native"

import { useSessionStore } from "@/hooks/use-session"
import { SAMPLE_PHOTO } from "@/lib/tools/sample-photo"
import { openTool, pressTool, runExample, runWithText } from "@/testing/open-tool"
import { createTestContext, fillField, openTab, pressButton, renderApp } from "@/testing/render-app"

async function listHistoryKeys(storage: { getAllKeys: () => Promise<readonly string[]> }) {
  return (await storage.getAllKeys()).filter((key) => key.includes("tool-history"))
}

describe("input and output", () => {
  test("Share hands over the result", async () => {
    const { services } = await openTool("base64")
    await runWithText("Text", "hi")
    await pressButton("Share")

    expect(services.sharing.texts).toEqual(["aGk="])
  })

  test("a long pasted text is used in full and shared as a file", async () => {
    const { services } = await openTool("hex")
    await services.clipboard.writeText("a".repeat(30_000))
    await pressButton("Paste into Text")
    await pressButton("Run")
    await pressButton("Share")

    expect(services.sharing.files[0]?.contents).toBe("61".repeat(30_000))
  })

  test("invalid input is explained under its field, and kept", async () => {
    await openTool("json")
    await runWithText("JSON", "[1 2]")

    expect(await screen.findByText("Expected “,” at line 1, column 4")).toBeOnTheScreen()
    expect(screen.getByLabelText("JSON")).toHaveDisplayValue("[1 2]")
  })

  test("the example follows the chosen direction", async () => {
    await openTool("binary")
    await userEvent.press(await screen.findByRole("tab", { name: "Decode" }))
    await runExample()

    expect(await screen.findByText("Hello")).toBeOnTheScreen()
  })

  test("denied photo access offers the settings", async () => {
    const { services } = await openTool("exif")
    services.photoLibrary.isDenied = true
    await pressButton(/Choose a photo/)

    expect(await screen.findByRole("button", { name: "Open Settings" })).toBeOnTheScreen()
  })
})

describe("server tools", () => {
  test("a slow lookup shows a spinner", async () => {
    const { fakeApi } = await openTool("dns")
    fakeApi.state.delayMilliseconds = 10_000
    await runExample()

    expect(await screen.findByRole("progressbar", { name: "Working" })).toBeOnTheScreen()
  })

  test("Retry repeats a lookup that timed out", async () => {
    const { fakeApi } = await openTool("ssl")
    fakeApi.state.delayMilliseconds = 15_000
    await runExample()
    await screen.findByText(/took too long/)
    fakeApi.state.delayMilliseconds = 0
    await pressButton("Retry")

    expect(await screen.findByText("Valid certificate")).toBeOnTheScreen()
  })

  test("a refused target is an error on the field, without Retry", async () => {
    await openTool("ping")
    await runWithText("Domain", "not a host")

    expect(await screen.findByText(/Enter a public domain/)).toBeOnTheScreen()
    expect(screen.queryByRole("button", { name: "Retry" })).not.toBeOnTheScreen()
  })

  test("a thumbnail can be saved to photos", async () => {
    const { services } = await openTool("thumbnail")
    await runExample()
    await pressButton(/Save to photos/)

    expect(services.photoLibrary.savedFiles).toEqual([
      { name: "image.jpeg", mimeType: "image/jpeg", contents: await SAMPLE_PHOTO.readBytes() },
    ])
  })
})

describe("text to speech", () => {
  test("it speaks with the chosen voice and speed", async () => {
    const { services } = await openTool("text-to-speech")
    await fillField("Text", "Hallo")
    await pressButton(/Voice/)
    await pressButton(/Anna/)
    await userEvent.press(screen.getByRole("tab", { name: "1.5×" }))
    await pressButton("Run")
    await screen.findByText("Speaking…")

    expect(services.speech.utterances).toEqual([{ text: "Hallo", voice: "de-de-anna", rate: 1.5 }])
  })

  test.each(["Stop", "Back"])("%s ends the speech", async (buttonName) => {
    const { services } = await openTool("text-to-speech")
    await runExample()
    await screen.findByText("Speaking…")
    await pressButton(buttonName)

    await waitFor(() => expect(services.speech.isSpeaking).toBe(false))
  })
})

describe("history", () => {
  test("an earlier run restores its input and result after a restart", async () => {
    const context = await openTool("base64")
    await runWithText("Text", "hi")
    await screen.findByText("History")
    screen.unmount()
    renderApp(context)
    await pressButton("Use the tools without signing in")
    await pressTool("base64")
    await pressButton(/^hi/)

    expect(screen.getByText("aGk=")).toBeOnTheScreen()
    expect(screen.getByLabelText("Text")).toHaveDisplayValue("hi")
  })

  test("Clear removes it from the device", async () => {
    const { services } = await openTool("md5")
    await runExample()
    await pressButton("Clear")
    await pressButton("Clear history")

    expect(await listHistoryKeys(services.storage)).toEqual([])
  })

  test("the QR reader's tool lists what its reader scanned", async () => {
    const { services } = await openTool("qr-reader")
    await pressButton("Scan a code")
    await waitFor(() => expect(services.camera.viewfinder).not.toBeNull())
    act(() => services.camera.viewfinder!.onScan("https://example.org/menu"))
    await pressButton(/^(Back|Close)$/)

    expect(await screen.findByRole("button", { name: /example\.org\/menu/ })).toBeOnTheScreen()
  })

  test("a generated password never enters it", async () => {
    const { services } = await openTool("password")
    await pressButton("Run")
    await screen.findByText("Result")

    expect(await listHistoryKeys(services.storage)).toEqual([])
  })

  test("signing out removes it from the device", async () => {
    const context = await createTestContext()
    renderApp(context)
    await openTab("Tools")
    await pressTool("md5")
    await runExample()
    await screen.findByText("History")
    act(() => useSessionStore.setState({ session: null }))

    await waitFor(async () => expect(await listHistoryKeys(context.services.storage)).toEqual([]))
  })
})
