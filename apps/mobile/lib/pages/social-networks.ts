import type { Schemas } from "@/services/api/types"

export type SocialNetwork = Schemas["SocialProfile"]["network"]

type NetworkDetails = {
  name: string
  /** What precedes the username in a profile's URL, where a username is enough to build it. */
  profilePrefix?: string
}

export const SOCIAL_NETWORKS: Record<SocialNetwork, NetworkDetails> = {
  instagram: { name: "Instagram", profilePrefix: "https://www.instagram.com/" },
  tiktok: { name: "TikTok", profilePrefix: "https://www.tiktok.com/@" },
  youtube: { name: "YouTube", profilePrefix: "https://www.youtube.com/@" },
  x: { name: "X", profilePrefix: "https://x.com/" },
  threads: { name: "Threads", profilePrefix: "https://www.threads.com/@" },
  bluesky: { name: "Bluesky", profilePrefix: "https://bsky.app/profile/" },
  mastodon: { name: "Mastodon" },
  facebook: { name: "Facebook", profilePrefix: "https://www.facebook.com/" },
  linkedin: { name: "LinkedIn", profilePrefix: "https://www.linkedin.com/in/" },
  github: { name: "GitHub", profilePrefix: "https://github.com/" },
  spotify: { name: "Spotify" },
  apple_music: { name: "Apple Music" },
  soundcloud: { name: "SoundCloud", profilePrefix: "https://soundcloud.com/" },
  bandcamp: { name: "Bandcamp" },
  twitch: { name: "Twitch", profilePrefix: "https://www.twitch.tv/" },
  discord: { name: "Discord" },
  pinterest: { name: "Pinterest", profilePrefix: "https://www.pinterest.com/" },
  snapchat: { name: "Snapchat", profilePrefix: "https://www.snapchat.com/add/" },
  whatsapp: { name: "WhatsApp" },
  telegram: { name: "Telegram", profilePrefix: "https://t.me/" },
  substack: { name: "Substack" },
  patreon: { name: "Patreon", profilePrefix: "https://www.patreon.com/" },
  website: { name: "Website" },
  email: { name: "Email" },
}

export const SOCIAL_NETWORK_IDS = Object.keys(SOCIAL_NETWORKS) as SocialNetwork[]

/** Turns `@name` or `name` into the profile's URL, and returns any other `text` unchanged. */
export function expandUsername(network: SocialNetwork, text: string): string {
  const { profilePrefix } = SOCIAL_NETWORKS[network]
  const username = /^@?([\w.-]+)$/.exec(text.trim())?.[1]
  return profilePrefix && username ? profilePrefix + username : text
}
