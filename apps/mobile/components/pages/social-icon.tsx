import BriefcaseBusiness from "lucide-react-native/icons/briefcase-business"
import Globe from "lucide-react-native/icons/globe"
import Mail from "lucide-react-native/icons/mail"
import type { ReactElement } from "react"

import { Icon } from "@/components/ui/icon"
import { LogoIcon } from "@/components/ui/logo-icon"
import type { SocialNetwork } from "@/lib/pages/social-networks"

const SIZE = 20
// simple-icons has no LinkedIn mark.
const GENERIC_ICONS = { linkedin: BriefcaseBusiness, website: Globe, email: Mail }
const BRAND_MARKS: Record<Exclude<SocialNetwork, keyof typeof GENERIC_ICONS>, number> = {
  instagram: require("simple-icons/icons/instagram.svg"),
  tiktok: require("simple-icons/icons/tiktok.svg"),
  youtube: require("simple-icons/icons/youtube.svg"),
  x: require("simple-icons/icons/x.svg"),
  threads: require("simple-icons/icons/threads.svg"),
  bluesky: require("simple-icons/icons/bluesky.svg"),
  mastodon: require("simple-icons/icons/mastodon.svg"),
  facebook: require("simple-icons/icons/facebook.svg"),
  github: require("simple-icons/icons/github.svg"),
  spotify: require("simple-icons/icons/spotify.svg"),
  apple_music: require("simple-icons/icons/applemusic.svg"),
  soundcloud: require("simple-icons/icons/soundcloud.svg"),
  bandcamp: require("simple-icons/icons/bandcamp.svg"),
  twitch: require("simple-icons/icons/twitch.svg"),
  discord: require("simple-icons/icons/discord.svg"),
  pinterest: require("simple-icons/icons/pinterest.svg"),
  snapchat: require("simple-icons/icons/snapchat.svg"),
  whatsapp: require("simple-icons/icons/whatsapp.svg"),
  telegram: require("simple-icons/icons/telegram.svg"),
  substack: require("simple-icons/icons/substack.svg"),
  patreon: require("simple-icons/icons/patreon.svg"),
}

export function SocialIcon({ network }: { network: SocialNetwork }): ReactElement {
  if (network === "linkedin" || network === "website" || network === "email") {
    return <Icon icon={GENERIC_ICONS[network]} size={SIZE} />
  }
  return <LogoIcon source={BRAND_MARKS[network]} size={SIZE} />
}
