import { useQuery } from "@tanstack/react-query"

import type { QrArtwork } from "@/lib/qr/design"
import { convertToPngDataUrl } from "@/lib/qr/print-sheet"

import type { RenderPng } from "./use-scan-check"

const THUMBNAIL_PIXEL_COUNT = 300

/** Returns a small image of `artwork` as a data URL, or undefined until it has been drawn. */
export function useQrThumbnail(artwork: QrArtwork, renderPng: RenderPng): string | undefined {
  return useQuery({
    queryKey: ["qr-thumbnail", artwork],
    networkMode: "always",
    staleTime: Infinity,
    gcTime: 0,
    queryFn: async () => convertToPngDataUrl(await renderPng(artwork, THUMBNAIL_PIXEL_COUNT)),
  }).data
}
