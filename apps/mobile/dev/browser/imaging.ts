import type { Imaging } from "@/services/imaging"

export const browserImaging: Imaging = {}
