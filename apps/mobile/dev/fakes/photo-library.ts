import type { PhotoLibrary } from "@/services/photo-library"

export function createFakePhotoLibrary(): PhotoLibrary {
  return {}
}
