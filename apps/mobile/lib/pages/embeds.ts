// Names the player for an address. The server also checks the path, and builds the player's URL.
import { addMissingScheme } from "@/lib/schemas/fields"

export type EmbedProvider = "YouTube" | "Vimeo" | "Spotify" | "SoundCloud" | "Video file"

const PROVIDER_PATTERNS: [EmbedProvider, RegExp][] = [
  ["YouTube", /^https?:\/\/(\w+\.)?(youtube(-nocookie)?\.com|youtu\.be)\/./i],
  ["Vimeo", /^https?:\/\/(\w+\.)?vimeo\.com\/./i],
  ["Spotify", /^https?:\/\/open\.spotify\.com\/./i],
  ["SoundCloud", /^https?:\/\/(www\.|m\.)?soundcloud\.com\/./i],
  ["Video file", /^https:\/\/[^/?#]+\/[^?#]*\.(mp4|m4v|mov|webm)([?#]|$)/i],
]

export function getEmbedProvider(address: string): EmbedProvider | null {
  const url = addMissingScheme(address.trim())
  return PROVIDER_PATTERNS.find(([, pattern]) => pattern.test(url))?.[0] ?? null
}
