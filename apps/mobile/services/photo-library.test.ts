import { File, Paths } from "expo-file-system"
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from "expo-image-picker"
import { Asset, requestPermissionsAsync } from "expo-media-library"

import { photoLibrary } from "./photo-library"

jest.mock("expo-image-picker")
jest.mock("expo-media-library", () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}))

const PNG_FILE = { name: "code.png", mimeType: "image/png", contents: new Uint8Array([1, 2]) }

function setPermission(granted: boolean) {
  jest.mocked(requestMediaLibraryPermissionsAsync).mockResolvedValue({ granted } as never)
  jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted } as never)
}

beforeEach(() => {
  jest.clearAllMocks()
  setPermission(true)
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null })
})

test("a picked image gives the bytes of its file", async () => {
  const file = new File(Paths.cache, "picked.jpg")
  file.write(new Uint8Array([7, 8]))
  const assets = [{ uri: file.uri, width: 1, height: 1 }]
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets })
  const result = await photoLibrary.pickImage()

  expect(result.status === "picked" && [...(await result.image.readBytes())]).toEqual([7, 8])
})

test("an original is requested without compression or conversion", async () => {
  await photoLibrary.pickImage({ isOriginal: true })

  expect(launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ quality: 1, preferredAssetRepresentationMode: "current" }),
  )
})

test("picking without permission is denied", async () => {
  setPermission(false)

  expect(await photoLibrary.pickImage()).toEqual({ status: "denied" })
})

test("saving creates an asset from the file", async () => {
  await photoLibrary.saveImage(PNG_FILE)

  expect(Asset.create).toHaveBeenCalledWith(expect.stringMatching(/code\.png$/))
})

test("saving without permission is denied", async () => {
  setPermission(false)

  expect(await photoLibrary.saveImage(PNG_FILE)).toBe("denied")
})
