import { File, Paths } from "expo-file-system"
import type { View } from "react-native"
import { captureRef } from "react-native-view-shot"

import { imaging } from "./imaging"

jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn() }))

function createCapturedFile() {
  const file = new File(Paths.cache, "capture.png")
  file.write(new Uint8Array([1, 2]))
  return file
}

test.each([
  ["a URI", (uri: string) => uri],
  ["a path", (uri: string) => uri.replace("file://", "")],
])("a capture is read from %s", async (_, getLocation) => {
  jest.mocked(captureRef).mockResolvedValue(getLocation(createCapturedFile().uri))

  expect([...(await imaging.captureView({} as View))]).toEqual([1, 2])
})

test("a capture leaves no file behind", async () => {
  const file = createCapturedFile()
  jest.mocked(captureRef).mockResolvedValue(file.uri)
  await imaging.captureView({} as View)

  expect(file.exists).toBe(false)
})
