import { useState } from "react"

import type { PickedImage, PickImageOptions } from "@/services/photo-library"

import { useServices } from "./use-services"
import { useToast } from "./use-toast"

type ImagePicker = {
  /** Resolves with null if the user cancels, denies access, or the photo cannot be opened. */
  pickImage: (options?: PickImageOptions) => Promise<PickedImage | null>
  isDenied: boolean
}

export function useImagePicker(): ImagePicker {
  const { photoLibrary } = useServices()
  const { showError } = useToast()
  const [isDenied, setIsDenied] = useState(false)

  async function pickImage(options?: PickImageOptions): Promise<PickedImage | null> {
    try {
      const result = await photoLibrary.pickImage(options)
      setIsDenied(result.status === "denied")
      return result.status === "picked" ? result.image : null
    } catch {
      showError("That photo couldn’t be opened. Try another.")
      return null
    }
  }

  return { pickImage, isDenied }
}
