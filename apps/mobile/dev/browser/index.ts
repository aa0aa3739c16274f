// Browser implementations of the device services.
import type { AxiosInstance } from "axios"

import { clipboard } from "@/services/clipboard"
import { realtime } from "@/services/realtime"
import type { Services } from "@/services/services"
import { storage } from "@/services/storage"

import { browserCamera } from "./camera"
import { BrowserDateTimePicker } from "./date-time-picker"
import { browserDocumentPicker } from "./document-picker"
import { browserImaging } from "./imaging"
import { browserIncomingShares } from "./incoming-shares"
import { browserPhotoLibrary } from "./photo-library"
import { browserPrinter } from "./printer"
import { browserSharing } from "./sharing"
import { browserSpeech } from "./speech"
import { BrowserVideoPlayer } from "./video-player"
import { BrowserWebView } from "./web-view"
import { browserWindows } from "./windows"

export function createBrowserServices(httpClient: AxiosInstance): Services {
  return {
    httpClient,
    storage,
    secureStorage: {
      getItem: async (key) => sessionStorage.getItem(key),
      setItem: async (key, value) => sessionStorage.setItem(key, value),
      removeItem: async (key) => sessionStorage.removeItem(key),
    },
    network: { subscribe: subscribeToConnection },
    clipboard,
    haptics: { play: () => {} },
    sharing: browserSharing,
    browser: browserWindows,
    camera: browserCamera,
    documentPicker: browserDocumentPicker,
    imaging: browserImaging,
    incomingShares: browserIncomingShares,
    photoLibrary: browserPhotoLibrary,
    printer: browserPrinter,
    realtime,
    speech: browserSpeech,
    clearFileCache: async () => {},
    splashScreen: { hide: () => {} },
    getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
    DateTimePicker: BrowserDateTimePicker,
    VideoPlayer: BrowserVideoPlayer,
    WebView: BrowserWebView,
  }
}

function subscribeToConnection(listener: (isConnected: boolean) => void): () => void {
  const controller = new AbortController()
  const notifyListener = () => listener(navigator.onLine)
  addEventListener("online", notifyListener, { signal: controller.signal })
  addEventListener("offline", notifyListener, { signal: controller.signal })
  notifyListener()
  return () => controller.abort()
}
