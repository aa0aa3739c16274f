import { useNavigation } from "@react-navigation/native"
import Link2 from "lucide-react-native/icons/link-2"
import PanelsTopLeft from "lucide-react-native/icons/panels-top-left"
import QrCode from "lucide-react-native/icons/qr-code"
import Wrench from "lucide-react-native/icons/wrench"
import type { ReactElement } from "react"
import { Pressable, View } from "react-native"

import { IconTile } from "@/components/ui/list"
import { Text } from "@/components/ui/text"
import type { Home } from "@/hooks/use-home"
import { formatCount } from "@/lib/format"
import { TOOL_COUNT } from "@/lib/tools/tool-count"

export function CountCards({ home }: { home: Home }): ReactElement {
  const navigation = useNavigation()
  const cards = [
    { tab: "Links", label: "Links", icon: Link2, count: home.link_count },
    { tab: "Pages", label: "Pages", icon: PanelsTopLeft, count: home.page_count },
    { tab: "QrCodes", label: "QR codes", icon: QrCode, count: home.qr_code_count },
    { tab: "Tools", label: "Tools", icon: Wrench, count: TOOL_COUNT },
  ] as const
  return (
    <View className="flex-row flex-wrap gap-2.5">
      {cards.map(({ tab, label, icon, count }) => (
        <Pressable
          key={tab}
          role="button"
          aria-label={`${label}: ${formatCount(count)}`}
          className="min-h-17 grow basis-2/5 flex-row items-center gap-3 rounded-2xl bg-surface p-3 active:scale-[0.98] active:opacity-80"
          onPress={() => navigation.navigate("Main", { screen: "Tabs", params: { screen: tab } })}
        >
          <IconTile icon={icon} />
          <View className="flex-1">
            <Text
              variant="headline"
              numberOfLines={1}
              adjustsFontSizeToFit
              className="font-bold tabular-nums"
            >
              {formatCount(count)}
            </Text>
            <Text variant="caption">{label}</Text>
          </View>
        </Pressable>
      ))}
    </View>
  )
}
