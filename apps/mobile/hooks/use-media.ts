import { useIsMutating, useMutation } from "@tanstack/react-query"
import { useState } from "react"

import { ApiError, describeError } from "@/services/api/api-error"
import type { RequestParameters } from "@/services/api/operations"
import type { PickedImage } from "@/services/photo-library"

import { useApi } from "./use-services"

const MAX_IMAGE_BYTE_COUNT = 5_000_000
const UPLOAD_MUTATION_KEY = ["media-upload"]

export type UploadedImage = { path: string; url: string }
export type ImageKind = NonNullable<
  NonNullable<RequestParameters<"post", "/api/media">["query"]>["purpose"]
>

type ImageUpload = {
  /** `onUploaded` is not called if the upload fails. */
  uploadImage: (image: PickedImage) => void
  /** The image that is being sent. */
  pendingImage: PickedImage | null
  /** From 0 to 1. */
  progress: number
  errorMessage: string | undefined
}

export function useImageUpload(
  kind: ImageKind,
  onUploaded: (image: UploadedImage) => void,
): ImageUpload {
  const api = useApi()
  const [progress, setProgress] = useState(0)
  const upload = useMutation({
    mutationKey: UPLOAD_MUTATION_KEY,
    mutationFn: async (image: PickedImage) => {
      if (image.byteCount >= MAX_IMAGE_BYTE_COUNT) {
        const message = `byteCount must be < ${MAX_IMAGE_BYTE_COUNT}, got ${image.byteCount}`
        throw new ApiError(413, "too_large", message, { file: ["Choose an image under 5 MB"] })
      }
      setProgress(0)
      const body = new FormData()
      body.append("file", image.formDataPart)
      return api.post("/api/media", {
        query: { purpose: kind },
        body,
        onUploadProgress: (event) => setProgress(event.progress ?? 0),
      })
    },
    onSuccess: ({ path, url }) => onUploaded({ path, url }),
  })
  return {
    uploadImage: upload.mutate,
    pendingImage: upload.isPending ? upload.variables : null,
    progress,
    errorMessage: upload.error ? describeUploadError(upload.error) : undefined,
  }
}

/** True while any image is being sent, so that a form can hold its save. */
export function useIsUploadingImage(): boolean {
  return useIsMutating({ mutationKey: UPLOAD_MUTATION_KEY }) > 0
}

function describeUploadError(error: Error): string {
  return (error instanceof ApiError && error.fieldErrors.file?.[0]) || describeError(error)
}
