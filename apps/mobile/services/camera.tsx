import { Camera as ExpoCamera, CameraView } from "expo-camera"
import type { ComponentType, ReactElement } from "react"

export type ViewfinderProps = {
  isTorchOn: boolean
  /** Called for every frame that holds a code, with the code's exact text. */
  onScan: (text: string) => void
  onError: () => void
}

export type Camera = {
  /** Does not show the system's prompt. */
  hasPermission: () => Promise<boolean>
  requestPermission: () => Promise<boolean>
  /** Fills its parent. The camera runs while it is mounted. */
  Viewfinder: ComponentType<ViewfinderProps>
}

function Viewfinder({ isTorchOn, onScan, onError }: ViewfinderProps): ReactElement {
  return (
    <CameraView
      style={{ flex: 1 }}
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
      // On Android, `data` is a display text for Wi-Fi and contact codes. iOS has no `raw`.
      onBarcodeScanned={({ raw, data }) => onScan(raw ?? data)}
      onMountError={onError}
    />
  )
}

export const camera: Camera = {
  hasPermission: async () => (await ExpoCamera.getCameraPermissionsAsync()).granted,
  requestPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).granted,
  Viewfinder,
}
