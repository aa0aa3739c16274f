import { useQuery } from "@tanstack/react-query"
import { useKeyboardState } from "react-native-keyboard-controller"
import { useDebounce } from "use-debounce"

import { decodePng } from "@/lib/qr/decode"
import { addQuietZone, getModuleCount, type QrArtwork } from "@/lib/qr/design"

const IDLE_MILLISECONDS = 600
const PIXELS_PER_MODULE = 4

/** Resolves with a PNG in which the code and its quiet zone are `codePixelCount` wide. */
export type RenderPng = (artwork: QrArtwork, codePixelCount: number) => Promise<Uint8Array>
export type ScanCheckStatus = "deferred" | "running" | "passed" | "failed" | "unavailable"

/** Decodes the code's image. That runs on the JS thread, so it waits for the keyboard to close. */
export function useScanCheck(artwork: QrArtwork, renderPng: RenderPng): ScanCheckStatus {
  const isTyping = useKeyboardState((state) => state.isVisible)
  const artworkKey = JSON.stringify(artwork)
  const [idleArtworkKey] = useDebounce(artworkKey, IDLE_MILLISECONDS)
  const { data: isDecoded, isError } = useQuery({
    queryKey: ["scan-check", artworkKey],
    enabled: !isTyping && idleArtworkKey === artworkKey,
    networkMode: "always",
    staleTime: Infinity,
    gcTime: 0,
    queryFn: async ({ signal }) => {
      const moduleCount = addQuietZone(getModuleCount(artwork.text, artwork.ecc))
      const png = await renderPng(artwork, moduleCount * PIXELS_PER_MODULE)
      return !signal.aborted && decodePng(png) === artwork.text
    },
  })
  if (isDecoded !== undefined) return isDecoded ? "passed" : "failed"
  if (isError) return "unavailable"
  return isTyping ? "deferred" : "running"
}
