import { File, Paths } from "expo-file-system"
import { ImageManipulator } from "expo-image-manipulator"
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from "expo-image-picker"
import { Asset, requestPermissionsAsync } from "expo-media-library"

import { photoLibrary } from "./photo-library"

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}))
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

function createCacheFile(name: string) {
  const file = new File(Paths.cache, name)
  file.write(new Uint8Array([7, 8]))
  return file
}

function setResizedUri(uri: string) {
  const image = { saveAsync: async () => ({ uri }), release: jest.fn() }
  const context = { resize: jest.fn().mockReturnThis(), renderAsync: async () => image }
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never)
}

beforeEach(() => {
  jest.clearAllMocks()
  setPermission(true)
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null })
})

test("a picked image gives the bytes of its file", async () => {
  const assets = [{ uri: createCacheFile("picked.jpg").uri, width: 1, height: 1 }]
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets })
  const result = await photoLibrary.pickImage()

  expect(result.status === "picked" && [...(await result.image.readBytes())]).toEqual([7, 8])
})

test.each([
  { mimeType: "image/jpeg", width: 5712, isOriginal: false, expectedName: "resized" },
  { mimeType: "image/heic", width: 5712, isOriginal: false, expectedName: "resized" },
  { mimeType: "image/jpeg", width: 2400, isOriginal: false, expectedName: "picked" },
  { mimeType: "image/png", width: 5712, isOriginal: false, expectedName: "picked" },
  { mimeType: "image/jpeg", width: 5712, isOriginal: true, expectedName: "picked" },
])(
  "$mimeType of width $width with isOriginal $isOriginal gives the $expectedName file",
  async ({ mimeType, width, isOriginal, expectedName }) => {
    setResizedUri(createCacheFile("resized").uri)
    const assets = [{ uri: createCacheFile("picked").uri, mimeType, width, height: 1 }]
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets })

    expect(await photoLibrary.pickImage({ isOriginal })).toMatchObject({
      image: { uri: expect.stringContaining(expectedName) },
    })
  },
)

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
