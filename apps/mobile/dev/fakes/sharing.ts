import type { FileContents, Sharing } from "@/services/sharing"

export function createFakeSharing(): Sharing & { texts: string[]; files: FileContents[] } {
  const texts: string[] = []
  const files: FileContents[] = []
  return {
    texts,
    files,
    shareText: async (text) => void texts.push(text),
    shareFile: async (file) => void files.push(file),
  }
}
