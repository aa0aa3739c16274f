import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { Pressable, View } from "react-native"

import { LinkSummary } from "@/components/links/link-summary"
import { Section } from "@/components/ui/list"
import { Text } from "@/components/ui/text"
import type { Home } from "@/hooks/use-home"

export function TopLinks({ topLinks }: { topLinks: Home["top_links"] }): ReactElement {
  const navigation = useNavigation()
  const openLinks = () =>
    navigation.navigate("Main", { screen: "Tabs", params: { screen: "Links" } })
  return (
    <Section title="Top this week" action={{ label: "See all", onPress: openLinks }}>
      {topLinks.length === 0 && (
        <Text variant="muted">No clicks this week yet. Share a link, and it shows up here.</Text>
      )}
      {topLinks.map(({ link, visit_count }) => (
        <Pressable
          key={link.id}
          role="button"
          className="-mx-4 px-4 active:bg-surface"
          onPress={() => navigation.navigate("LinkDetail", { linkId: link.id })}
        >
          <LinkSummary link={{ ...link, click_count: visit_count }} />
          <View className="h-px bg-border" />
        </Pressable>
      ))}
    </Section>
  )
}
