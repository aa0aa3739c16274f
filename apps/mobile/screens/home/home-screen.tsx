import { useNavigation } from "@react-navigation/native"
import ScanLine from "lucide-react-native/icons/scan-line"
import type { ReactElement } from "react"
import { View } from "react-native"

import { CountCards } from "@/components/home/count-cards"
import { FirstRun } from "@/components/home/first-run"
import { HomeSkeleton } from "@/components/home/home-skeleton"
import { ShortenField } from "@/components/home/shorten-field"
import { TopLinks } from "@/components/home/top-links"
import { WeekTrend } from "@/components/home/week-trend"
import { IconButton } from "@/components/ui/button"
import { QueryBoundary } from "@/components/ui/query-boundary"
import { Screen, ScreenScrollView } from "@/components/ui/screen"
import { useHome } from "@/hooks/use-home"

export function HomeScreen(): ReactElement {
  const navigation = useNavigation()
  const homeQuery = useHome()
  return (
    <Screen
      title="Waypost"
      leading="menu"
      actions={
        <IconButton
          label="Scan a QR code"
          icon={ScanLine}
          onPress={() => navigation.navigate("QrReader")}
        />
      }
    >
      <View className="px-4 pb-4">
        <ShortenField />
      </View>
      <QueryBoundary query={homeQuery} skeleton={<HomeSkeleton />}>
        {(home) => (
          <ScreenScrollView onRefresh={homeQuery.refetch}>
            {home.link_count + home.page_count === 0 ? <FirstRun /> : <WeekTrend home={home} />}
            <CountCards home={home} />
            {home.link_count > 0 && <TopLinks topLinks={home.top_links} />}
          </ScreenScrollView>
        )}
      </QueryBoundary>
    </Screen>
  )
}
