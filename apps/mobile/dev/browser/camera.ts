import type { Camera } from "@/services/camera"

export const browserCamera: Camera = {}
