import { getRandomValues } from "expo-crypto"
import * as SplashScreen from "expo-splash-screen"

import { browser } from "./browser"
import { camera } from "./camera"
import { clipboard } from "./clipboard"
import { DateTimePicker } from "./date-time-picker"
import { documentPicker } from "./document-picker"
import { clearFileCache } from "./file-cache"
import { haptics } from "./haptics"
import { createHttpClient } from "./http-client"
import { imaging } from "./imaging"
import { incomingShares } from "./incoming-shares"
import { network } from "./network"
import { photoLibrary } from "./photo-library"
import { printer } from "./printer"
import { realtime } from "./realtime"
import type { Services } from "./services"
import { sharing } from "./sharing"
import { speech } from "./speech"
import { secureStorage, storage } from "./storage"
import { VideoPlayer } from "./video-player"
import { WebView } from "./web-view"

export function createDeviceServices(): Services {
  void SplashScreen.preventAutoHideAsync()
  return {
    httpClient: createHttpClient(),
    storage,
    secureStorage,
    network,
    clipboard,
    haptics,
    sharing,
    browser,
    camera,
    documentPicker,
    imaging,
    incomingShares,
    photoLibrary,
    printer,
    realtime,
    speech,
    clearFileCache,
    splashScreen: { hide: SplashScreen.hide },
    // expo-crypto's getRandomBytes falls back to Math.random under a remote debugger.
    getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
    DateTimePicker,
    VideoPlayer,
    WebView,
  }
}
