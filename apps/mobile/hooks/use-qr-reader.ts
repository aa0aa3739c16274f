import { useMutation, type UseMutationResult, useQuery } from "@tanstack/react-query"
import { useEffect, useState } from "react"
import { AppState, Platform } from "react-native"

import { decodePng } from "@/lib/qr/decode"
import { getShortUrlSlug, type ScanAction } from "@/lib/qr/parse-scan"
import type { Schemas } from "@/services/api/types"
import type { PickedImage } from "@/services/photo-library"

import { queryKeys } from "./query-keys"
import { useConfig } from "./use-config"
import { useCopyText } from "./use-copy-text"
import { useApi, useServices } from "./use-services"
import { useIsSignedIn } from "./use-session"
import { useToast } from "./use-toast"

// A small image decodes sooner and has less noise. A dense or distant code needs the large one.
const PHOTO_PIXEL_COUNTS = [700, 1400]

/** Asks once, and checks again when the user returns from Settings. Null until it is known. */
export function useCameraPermission(): boolean | null {
  const { camera } = useServices()
  const [isGranted, setIsGranted] = useState<boolean | null>(null)
  useEffect(() => {
    void camera.requestPermission().then(setIsGranted)
    const subscription = AppState.addEventListener("change", (status) => {
      if (status === "active") void camera.hasPermission().then(setIsGranted)
    })
    return () => subscription.remove()
  }, [camera])
  return isGranted
}

/** The result is null if the photo holds no readable code. */
export function usePhotoDecoder(): UseMutationResult<string | null, Error, PickedImage> {
  const { imaging } = useServices()
  return useMutation({
    mutationFn: async ({ uri }) => {
      for (const pixelCount of PHOTO_PIXEL_COUNTS) {
        const text = decodePng(await imaging.resizeToPng(uri, pixelCount))
        if (text !== null) return text
      }
      return null
    },
  })
}

export function useScanActionRunner(): (action: ScanAction) => void {
  const { browser, sharing } = useServices()
  const { showError } = useToast()
  const copyText = useCopyText()

  function runAction(action: ScanAction): Promise<unknown> {
    switch (action.type) {
      case "open-web":
        return browser.openInApp(action.url)
      case "open-app":
        return browser.openExternally(action.url)
      case "open-map":
        return browser.openExternally(getMapUrl(action.coordinates))
      case "copy":
        return copyText(action.text)
      case "share-file":
        return sharing.shareFile(action.file)
    }
  }

  return (action) => void runAction(action).catch(() => showError("No app here can open this."))
}

/** Returns the signed-in user's link whose short URL is `text`. */
export function useOwnLink(text: string): Schemas["LinkResponse"] | undefined {
  const api = useApi()
  const isSignedIn = useIsSignedIn()
  const config = useConfig()
  const slug = config ? getShortUrlSlug(text, config.short_domain) : null
  const { data } = useQuery({
    queryKey: [...queryKeys.links, "by-slug", slug],
    enabled: isSignedIn && slug !== null,
    staleTime: 0,
    queryFn: ({ signal }) =>
      api.get("/api/links", { query: { search: slug!, limit: 100 }, signal }),
  })
  return data?.items.find((link) => link.slug === slug)
}

function getMapUrl(coordinates: string): string {
  return Platform.OS === "ios"
    ? `maps://?ll=${coordinates}&q=${coordinates}`
    : `geo:${coordinates}?q=${coordinates}`
}
