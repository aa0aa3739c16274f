import { clearFileCache } from "./file-cache"
import { writeCacheFile } from "./sharing"

jest.mock("expo-image", () => ({ Image: { clearDiskCache: async () => true } }))

test("clearing the cache deletes an exported file", async () => {
  const file = writeCacheFile({ name: "links.csv", mimeType: "text/csv", contents: "slug" })
  await clearFileCache()

  expect(file.exists).toBe(false)
})
