import type { Imaging } from "@/services/imaging"

export function createFakeImaging(): Imaging {
  return {}
}
