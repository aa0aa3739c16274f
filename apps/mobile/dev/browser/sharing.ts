import type { FileContents, Sharing } from "@/services/sharing"

export function downloadFile({ name, mimeType, contents }: FileContents): void {
  const anchor = document.createElement("a")
  anchor.href = URL.createObjectURL(new Blob([contents as BlobPart], { type: mimeType }))
  anchor.download = name
  anchor.click()
}

export const browserSharing: Sharing = {
  shareText: (text) => navigator.clipboard.writeText(text),
  shareFile: async (file) => downloadFile(file),
}
