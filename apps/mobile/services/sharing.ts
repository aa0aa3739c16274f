import { File, Paths } from "expo-file-system"
import { shareAsync } from "expo-sharing"
import { Share } from "react-native"

export const SHARED_DIRECTORY_NAME = "Shared"

export type FileContents = { name: string; mimeType: string; contents: string | Uint8Array }

export type Sharing = {
  shareText: (text: string) => Promise<void>
  shareFile: (file: FileContents) => Promise<void>
}

export function writeCacheFile({ name, contents }: FileContents): File {
  const file = new File(Paths.cache, SHARED_DIRECTORY_NAME, name)
  file.create({ overwrite: true, intermediates: true })
  file.write(contents)
  return file
}

export const sharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text })
  },
  async shareFile(file) {
    await shareAsync(writeCacheFile(file).uri, { mimeType: file.mimeType })
  },
}
