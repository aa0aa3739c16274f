// In-memory services that record their calls, for the app's tests.
import type { AxiosInstance } from "axios"

import type { Services } from "@/services/services"

import { createFakeBrowser } from "./browser"
import { createFakeCamera } from "./camera"
import { createFakeClipboard } from "./clipboard"
import { FakeDateTimePicker } from "./date-time-picker"
import { createFakeDocumentPicker } from "./document-picker"
import { createFakeImaging } from "./imaging"
import { createFakeIncomingShares } from "./incoming-shares"
import { createFakeNetwork } from "./network"
import { createFakePhotoLibrary } from "./photo-library"
import { createFakePrinter } from "./printer"
import { createFakeRealtime } from "./realtime"
import { createFakeSharing } from "./sharing"
import { createFakeSpeech } from "./speech"
import { createMemoryStorage } from "./storage"
import { FakeVideoPlayer } from "./video-player"
import { FakeWebView } from "./web-view"

export type FakeServices = ReturnType<typeof createFakeServices>

export function createFakeServices(httpClient: AxiosInstance) {
  return {
    httpClient,
    storage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    network: createFakeNetwork(),
    clipboard: createFakeClipboard(),
    haptics: { play: () => {} },
    sharing: createFakeSharing(),
    browser: createFakeBrowser(),
    camera: createFakeCamera(),
    documentPicker: createFakeDocumentPicker(),
    imaging: createFakeImaging(),
    incomingShares: createFakeIncomingShares(),
    photoLibrary: createFakePhotoLibrary(),
    printer: createFakePrinter(),
    realtime: createFakeRealtime(),
    speech: createFakeSpeech(),
    clearFileCache: async () => {},
    splashScreen: { hide: () => {} },
    getRandomBytes: (byteCount: number) => crypto.getRandomValues(new Uint8Array(byteCount)),
    DateTimePicker: FakeDateTimePicker,
    VideoPlayer: FakeVideoPlayer,
    WebView: FakeWebView,
  } satisfies Services
}
