import { useNavigation } from "@react-navigation/native"
import SearchX from "lucide-react-native/icons/search-x"
import { type ReactElement, useState } from "react"
import { View } from "react-native"

import { ToolRows, ToolStrip, ToolTiles } from "@/components/tools/tool-lists"
import { Button } from "@/components/ui/button"
import { ChipGroup } from "@/components/ui/chips"
import { EmptyState } from "@/components/ui/empty-state"
import { Section } from "@/components/ui/list"
import { Screen, ScreenScrollView } from "@/components/ui/screen"
import { SearchField } from "@/components/ui/search-field"
import { useIsSignedIn } from "@/hooks/use-session"
import { useFavoriteTools, useRecentTools } from "@/hooks/use-tool-shortcuts"
import { CATEGORIES, searchTools, type Tool, TOOLS } from "@/lib/tools/registry"
import type { ToolCategory } from "@/lib/tools/tool"

const FILTER_OPTIONS = [{ value: null, label: "All" }, ...CATEGORIES]
const SEARCH_DEBOUNCE_MILLISECONDS = 80

/** The Tools tab, and the first screen of a guest. */
export function ToolHubScreen(): ReactElement {
  const navigation = useNavigation()
  const isSignedIn = useIsSignedIn()
  const favorites = useFavoriteTools()
  const recents = useRecentTools()
  const [search, setSearch] = useState("")
  const [category, setCategory] = useState<ToolCategory | null>(null)

  function openTool(tool: Tool): void {
    navigation.navigate("Tool", { toolId: tool.id })
    recents.recordUse(tool.id)
  }

  function renderMatches(): ReactElement {
    const tools = searchTools(search)
    if (tools.length > 0) return <ToolRows tools={tools} onOpen={openTool} />
    return <EmptyState icon={SearchX} title="No matching tools" message="Try another word." />
  }

  function renderCategories(): ReactElement {
    return (
      <>
        {category === null && favorites.tools.length > 0 && (
          <Section title="Favourites">
            <ToolTiles tools={favorites.tools} onOpen={openTool} />
          </Section>
        )}
        {category === null && recents.tools.length > 0 && (
          <Section title="Recent">
            <ToolStrip tools={recents.tools} onOpen={openTool} />
          </Section>
        )}
        {CATEGORIES.filter(({ value }) => category === null || value === category).map(
          ({ value, label }) => (
            <Section key={value} title={label}>
              <ToolRows tools={TOOLS.filter((tool) => tool.category === value)} onOpen={openTool} />
            </Section>
          ),
        )}
      </>
    )
  }

  return (
    <Screen
      title="Tools"
      leading={isSignedIn ? "menu" : "back"}
      actions={
        !isSignedIn && (
          // A guest's hub is always opened from the sign-in screen.
          <Button label="Sign in" variant="link" size="small" onPress={() => navigation.goBack()} />
        )
      }
    >
      <View className="gap-2 px-4 pb-2">
        <SearchField
          placeholder={`Search ${TOOLS.length} tools`}
          debounceMilliseconds={SEARCH_DEBOUNCE_MILLISECONDS}
          onSearch={setSearch}
        />
        {search === "" && (
          <ChipGroup options={FILTER_OPTIONS} value={category} onChange={setCategory} />
        )}
      </View>
      {/* The key returns the list to its top when the filter changes. */}
      <ScreenScrollView key={search === "" ? category : "search"}>
        {search === "" ? renderCategories() : renderMatches()}
      </ScreenScrollView>
    </Screen>
  )
}
