import { Directory, Paths } from "expo-file-system"
import { Image } from "expo-image"

import { SHARED_DIRECTORY_NAME } from "./sharing"

// The other names are where Expo's modules leave their copies of the user's files.
const USER_DIRECTORY_NAMES = [
  SHARED_DIRECTORY_NAME,
  "DocumentPicker",
  "ImageManipulator",
  "ImagePicker",
  "Print",
]

export async function clearFileCache(): Promise<void> {
  for (const name of USER_DIRECTORY_NAMES) {
    const directory = new Directory(Paths.cache, name)
    if (directory.exists) directory.delete()
  }
  await Image.clearDiskCache()
}
