import { useEffect } from "react"

import type { Camera, ViewfinderProps } from "@/services/camera"

type FakeCamera = Camera & {
  isDenied: boolean
  /** The props of the mounted viewfinder. A test scans by calling their `onScan`. */
  viewfinder: ViewfinderProps | null
}

export function createFakeCamera(): FakeCamera {
  const camera: FakeCamera = {
    isDenied: false,
    viewfinder: null,
    hasPermission: async () => !camera.isDenied,
    requestPermission: async () => !camera.isDenied,
    Viewfinder(props) {
      useEffect(() => {
        camera.viewfinder = props
        return () => void (camera.viewfinder = null)
      }, [props])
      return null
    },
  }
  return camera
}
