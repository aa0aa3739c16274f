export type PhotoLibrary = object

export const photoLibrary: PhotoLibrary = {}
