import type { Camera } from "@/services/camera"

export function createFakeCamera(): Camera {
  return {}
}
