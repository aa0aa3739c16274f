export type Imaging = object

export const imaging: Imaging = {}
