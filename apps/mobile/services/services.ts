import type { AxiosInstance } from "axios"
import type { ComponentType } from "react"

import type { Browser } from "./browser"
import type { Camera } from "./camera"
import type { Clipboard } from "./clipboard"
import type { DateTimePickerProps } from "./date-time-picker"
import type { DocumentPicker } from "./document-picker"
import type { Haptics } from "./haptics"
import type { Imaging } from "./imaging"
import type { IncomingShares } from "./incoming-shares"
import type { Network } from "./network"
import type { PhotoLibrary } from "./photo-library"
import type { Printer } from "./printer"
import type { Realtime } from "./realtime"
import type { Sharing } from "./sharing"
import type { Speech } from "./speech"
import type { SecureStorage, Storage } from "./storage"
import type { VideoPlayerProps } from "./video-player"
import type { WebViewProps } from "./web-view"

/** Everything outside the app's process. An entry point chooses the implementations. */
export type Services = {
  httpClient: AxiosInstance
  storage: Storage
  secureStorage: SecureStorage
  network: Network
  clipboard: Clipboard
  haptics: Haptics
  sharing: Sharing
  browser: Browser
  camera: Camera
  documentPicker: DocumentPicker
  imaging: Imaging
  incomingShares: IncomingShares
  photoLibrary: PhotoLibrary
  printer: Printer
  realtime: Realtime
  speech: Speech
  /** Deletes the exported, picked and downloaded files that the device has cached. */
  clearFileCache: () => Promise<void>
  splashScreen: { hide: () => void }
  /** Cryptographically secure. */
  getRandomBytes: (byteCount: number) => Uint8Array
  DateTimePicker: ComponentType<DateTimePickerProps>
  VideoPlayer: ComponentType<VideoPlayerProps>
  WebView: ComponentType<WebViewProps>
}
