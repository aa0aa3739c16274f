import type { LucideIcon } from "lucide-react-native"
import CloudOff from "lucide-react-native/icons/cloud-off"
import FileDown from "lucide-react-native/icons/file-down"
import FileUp from "lucide-react-native/icons/file-up"
import FolderOpen from "lucide-react-native/icons/folder-open"
import Share from "lucide-react-native/icons/share"
import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"

import { Badge } from "@/components/ui/badge"
import { Banner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { IconTile } from "@/components/ui/list"
import { ScreenScrollView } from "@/components/ui/screen"
import { Text } from "@/components/ui/text"
import { useIsOnline } from "@/hooks/use-connectivity"
import { useLinkExport } from "@/hooks/use-link-transfer"

const IMPORT_SOURCES = ["Bitly", "Dub", "Shlink", "YOURLS", "Waypost", "A column of URLs"]

export function TransferOptions({ onChooseFile }: { onChooseFile: () => void }): ReactElement {
  const isOnline = useIsOnline()
  const linkExport = useLinkExport()
  return (
    <ScreenScrollView>
      {!isOnline && (
        <Banner icon={CloudOff} message="You’re offline. Reconnect to import or export." />
      )}
      <OptionCard icon={FileDown} title="Bring your links in" caption="Up to 50,000 rows or 20 MB">
        <Text variant="muted">
          Slugs, titles, tags, dates and click totals come along. You see what happens to each row
          before anything is saved.
        </Text>
        <View className="flex-row flex-wrap gap-1.5">
          {IMPORT_SOURCES.map((source) => (
            <Badge key={source} label={source} tone="muted" className="px-2.5 py-1" />
          ))}
        </View>
        <Button
          label="Choose a CSV file"
          icon={FolderOpen}
          disabled={!isOnline}
          className="mt-1"
          onPress={onChooseFile}
        />
      </OptionCard>
      <OptionCard icon={FileUp} title="Take a copy" caption="Opens in any spreadsheet">
        <Text variant="muted">
          Every link with its schedule, rules and rotation, ready to import again. Passwords stay
          out of the file.
        </Text>
        <Button
          label="Export all links"
          icon={Share}
          variant="raised"
          disabled={!isOnline}
          isLoading={linkExport.isPending}
          className="mt-1"
          onPress={() => linkExport.mutate()}
        />
      </OptionCard>
    </ScreenScrollView>
  )
}

type OptionCardProps = { icon: LucideIcon; title: string; caption: string; children: ReactNode }

function OptionCard({ icon, title, caption, children }: OptionCardProps): ReactElement {
  return (
    <View className="gap-3 rounded-2xl bg-surface p-4">
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} />
        <View className="flex-1">
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text variant="caption">{caption}</Text>
        </View>
      </View>
      {children}
    </View>
  )
}
