import type { Clipboard } from "@/services/clipboard"

export function createFakeClipboard(): Clipboard {
  let contents = ""
  return { readText: async () => contents, writeText: async (text) => (contents = text) }
}
