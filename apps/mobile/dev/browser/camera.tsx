import { type ReactElement, useEffect } from "react"
import { View } from "react-native"

import type { Camera, ViewfinderProps } from "@/services/camera"

import { isPermissionDenied } from "./permissions"

/** To scan, run `dispatchEvent(new CustomEvent("camera-scan", { detail: "text" }))`. */
function Viewfinder({ isTorchOn, onScan }: ViewfinderProps): ReactElement {
  useEffect(() => {
    const handleScan = (event: Event) => onScan((event as CustomEvent<string>).detail)
    addEventListener("camera-scan", handleScan)
    return () => removeEventListener("camera-scan", handleScan)
  }, [onScan])
  return <View style={{ flex: 1, backgroundColor: isTorchOn ? "#8A8378" : "#4A4740" }} />
}

export const browserCamera: Camera = {
  hasPermission: async () => !isPermissionDenied("camera"),
  requestPermission: async () => !isPermissionDenied("camera"),
  Viewfinder,
}
