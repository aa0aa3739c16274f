import { BricolageGrotesque_700Bold } from "@expo-google-fonts/bricolage-grotesque/700Bold"
import { DMMono_500Medium } from "@expo-google-fonts/dm-mono/500Medium"
import { Fraunces_700Bold } from "@expo-google-fonts/fraunces/700Bold"
import { InstrumentSerif_400Regular } from "@expo-google-fonts/instrument-serif/400Regular"
import { Nunito_700Bold } from "@expo-google-fonts/nunito/700Bold"
import { PlayfairDisplay_700Bold } from "@expo-google-fonts/playfair-display/700Bold"
import { SpaceGrotesk_700Bold } from "@expo-google-fonts/space-grotesk/700Bold"
import { useFonts } from "expo-font"

import type { PageTheme } from "@/lib/pages/theme-presets"

// The heading weight of each font. The app has loaded Inter already.
const FONT_FILES = {
  "playfair-display": PlayfairDisplay_700Bold,
  fraunces: Fraunces_700Bold,
  "instrument-serif": InstrumentSerif_400Regular,
  "space-grotesk": SpaceGrotesk_700Bold,
  "bricolage-grotesque": BricolageGrotesque_700Bold,
  nunito: Nunito_700Bold,
  "dm-mono": DMMono_500Medium,
} satisfies Record<Exclude<PageTheme["font"], "inter">, number>

/** Returns the `fontFamily` for a page's font. The files are loaded on first use. */
export function usePageFont(font: PageTheme["font"]): string {
  const [areFontsLoaded] = useFonts(FONT_FILES)
  return areFontsLoaded && font !== "inter" ? font : "Inter-Bold"
}
