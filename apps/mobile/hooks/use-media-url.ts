import { useConfig } from "./use-config"

/** Returns the URL of an uploaded image, or null if `path` is "". */
export function useMediaUrl(path: string): string | null {
  const config = useConfig()
  return path && config ? `${config.public_url}/app/media/${path}` : null
}
