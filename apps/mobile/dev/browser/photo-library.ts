import type { PhotoLibrary } from "@/services/photo-library"

export const browserPhotoLibrary: PhotoLibrary = {}
