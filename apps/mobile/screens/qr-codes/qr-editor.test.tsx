import { act, screen, waitFor } from "@testing-library/react-native"
import QrCodeSvg from "react-native-qrcode-svg"

import { drawQrPng } from "@/dev/fakes/imaging"
import { createPickedImage } from "@/dev/fakes/photo-library"
import { createTestContext, fillField, openTab, pressButton, renderApp } from "@/testing/render-app"

function getPreviewText() {
  const preview = screen.getByRole("img", { name: "Your QR code" })
  return preview.findByType(QrCodeSvg).props.value
}

async function openNewCode() {
  const context = await createTestContext()
  renderApp(context)
  await openTab("QR codes")
  await pressButton("Create")
  await fillField("Web address", "example.org")
  return context
}

/** Leaves the device as it is after a session in which the list with a Wi-Fi code was opened. */
async function cacheWifiCode() {
  const context = await createTestContext()
  const { id } = await context.api.post("/api/qr", {
    body: { name: "Guests", template: "wifi", payload: { ssid: "Cafe", password: "flat-white" } },
  })
  renderApp(context)
  await openTab("QR codes")
  const readCache = () => context.services.storage.getItem("user:query-cache")
  await waitFor(async () => expect(await readCache()).toContain("Guests"))
  screen.unmount()
  return { context, id, cache: await readCache() }
}

test("the offline cache holds no Wi-Fi password", async () => {
  const { cache } = await cacheWifiCode()

  expect(cache).not.toContain("flat-white")
})

test("after an offline cold start, a Wi-Fi code has its password", async () => {
  const { context } = await cacheWifiCode()
  context.services.network.setConnected(false)
  renderApp(context)
  await openTab("QR codes")
  await pressButton(/Guests/)

  await waitFor(() => expect(getPreviewText()).toBe("WIFI:T:WPA;S:Cafe;P:flat-white;;"))
})

test("a Wi-Fi code whose password is not on the device needs a connection", async () => {
  const { context, id } = await cacheWifiCode()
  await context.services.secureStorage.removeItem(`wifi-password.${id}`)
  context.services.network.setConnected(false)
  renderApp(context)
  await openTab("QR codes")
  await pressButton(/Guests/)

  expect(await screen.findByText("Needs a connection")).toBeOnTheScreen()
})

test("a link's QR shortcut opens a code with its scan URL", async () => {
  const context = await createTestContext()
  await context.api.post("/api/links", { body: { destination_url: "example.org", slug: "menu" } })
  renderApp(context)
  await openTab("Links")
  await pressButton(/way\.example\/menu|\/menu/)
  await pressButton("QR code")

  await waitFor(() => expect(getPreviewText()).toBe("https://way.example/menu?qr=1"))
})

test.each([
  ["https://example.org", "Scans well · print 2 cm or larger"],
  ["another text", "Doesn’t scan. Raise the error correction."],
])("an image that decodes to %j shows %j", async (decodedText, expected) => {
  const { services } = await openNewCode()
  services.imaging.png = drawQrPng(decodedText)

  expect(await screen.findByText(expected)).toBeOnTheScreen()
})

test("Share PNG works offline", async () => {
  const { services } = await openNewCode()
  act(() => services.network.setConnected(false))
  await pressButton("Share PNG")

  await waitFor(() => expect(services.sharing.files).toMatchObject([{ name: "example-org.png" }]))
})

test("the Wi-Fi password field has the keyboard without smart punctuation", async () => {
  await openNewCode()
  await pressButton("Wi-Fi")

  expect(screen.getByLabelText("Password")).toHaveProp("keyboardType", "ascii-capable")
})

test("a denied Save to photos offers the system settings", async () => {
  const { services } = await openNewCode()
  services.photoLibrary.isDenied = true
  await pressButton("Save to photos")
  await pressButton("Open Settings")

  expect(services.browser.openedUrls).toEqual(["app-settings:"])
})

test("a logo of 5 MB is refused", async () => {
  const { services } = await openNewCode()
  services.photoLibrary.nextImage = { ...createPickedImage(new Uint8Array()), byteCount: 5_000_000 }
  await openTab("Logo")
  await pressButton("Choose logo")

  expect(await screen.findByText("Choose an image under 5 MB")).toBeOnTheScreen()
})

test("saving from another panel shows the invalid field", async () => {
  await openNewCode()
  await fillField("Web address", "")
  await openTab("Frame")
  await pressButton("Save")

  expect(await screen.findByText("Enter a web address")).toBeOnTheScreen()
})
