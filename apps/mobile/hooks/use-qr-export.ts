import { useMutation } from "@tanstack/react-query"

import { addQuietZone, getModuleCount, type QrArtwork } from "@/lib/qr/design"
import { getFileName } from "@/lib/qr/file-name"
import { createPrintDocument, type SheetLayout } from "@/lib/qr/print-sheet"

import type { RenderPng } from "./use-scan-check"
import { useServices } from "./use-services"
import { useToast } from "./use-toast"

// Above 1,024, so that rounding to the screen's pixel grid cannot bring the image below it.
const MIN_EXPORT_PIXEL_COUNT = 1200

export type QrExportRequest = { name: string; artwork: QrArtwork } & (
  | { target: "share" | "photos" }
  | { target: "printer" | "pdf"; layout: SheetLayout }
)

type QrExport = {
  exportCode: (request: QrExportRequest) => void
  pendingTarget: QrExportRequest["target"] | null
  isPhotoAccessDenied: boolean
  clearDenial: () => void
}

export function useQrExport(renderPng: RenderPng): QrExport {
  const { sharing, photoLibrary, printer } = useServices()
  const { showSuccess, showError } = useToast()
  const mutation = useMutation({
    mutationFn: async (request: QrExportRequest) => {
      const name = getFileName(request.name)
      const png = await renderPng(request.artwork, getExportPixelCount(request.artwork))
      const file = { name: `${name}.png`, mimeType: "image/png", contents: png }
      switch (request.target) {
        case "share":
          return sharing.shareFile(file)
        case "photos":
          return photoLibrary.saveImage(file)
        case "printer":
          return printer.printDocument(createPrintDocument(name, request.layout, png))
        case "pdf":
          return printer.sharePdf(createPrintDocument(name, request.layout, png))
      }
    },
    onSuccess: (result) => result === "saved" && showSuccess("Saved to photos"),
    onError: (_, { artwork }) =>
      showError(
        artwork.logo_url
          ? "Couldn’t make the image. Its logo may need a connection."
          : "Couldn’t make the image. Try again.",
      ),
  })
  return {
    exportCode: mutation.mutate,
    pendingTarget: mutation.isPending ? mutation.variables.target : null,
    isPhotoAccessDenied: mutation.data === "denied",
    clearDenial: mutation.reset,
  }
}

/** Gives every module a whole number of pixels, so that its edges are sharp. */
function getExportPixelCount({ text, ecc }: QrArtwork): number {
  const moduleCount = addQuietZone(getModuleCount(text, ecc))
  return moduleCount * Math.ceil(MIN_EXPORT_PIXEL_COUNT / moduleCount)
}
