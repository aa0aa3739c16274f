import { useNavigation } from "@react-navigation/native"
import Copy from "lucide-react-native/icons/copy"
import Link2 from "lucide-react-native/icons/link-2"
import Share from "lucide-react-native/icons/share"
import type { ReactElement } from "react"
import { View } from "react-native"

import { Button } from "@/components/ui/button"
import { Icon } from "@/components/ui/icon"
import { ListGroup, ListRow } from "@/components/ui/list"
import { Text } from "@/components/ui/text"
import { FieldLabel } from "@/components/ui/text-field"
import { useCopyText } from "@/hooks/use-copy-text"
import { useOwnLink, useScanActionRunner } from "@/hooks/use-qr-reader"
import { useServices } from "@/hooks/use-services"
import { formatUrl } from "@/lib/format"
import { parseScan } from "@/lib/qr/parse-scan"

import { TEMPLATES } from "./templates"

/** What a scanned code holds. Nothing opens until the user presses a button. */
export function ScanResult({ text }: { text: string }): ReactElement {
  const navigation = useNavigation()
  const { sharing } = useServices()
  const copyText = useCopyText()
  const runAction = useScanActionRunner()
  const ownLink = useOwnLink(text)
  const { template, title, details, action } = parseScan(text)

  return (
    <View className="grow gap-4">
      <View className="items-center gap-1 pt-4">
        <View className="mb-2 size-14 items-center justify-center rounded-2xl bg-accent/10">
          <Icon icon={TEMPLATES[template].icon} size={26} color="accent" />
        </View>
        <Text variant="caption">{TEMPLATES[template].label}</Text>
        <Text role="heading" variant="headline" className="max-w-full text-center">
          {title}
        </Text>
      </View>
      {action && <Button label={action.label} onPress={() => runAction(action)} />}
      {ownLink && (
        <ListGroup>
          <ListRow
            icon={Link2}
            label="Open your link in Waypost"
            description={`Goes to ${formatUrl(ownLink.destination_url)}`}
            onPress={() => navigation.navigate("LinkDetail", { linkId: ownLink.id })}
          />
        </ListGroup>
      )}
      {details.length > 0 && (
        <ListGroup>
          {details.map(({ label, value }) => (
            <View key={label} className="px-4 py-2.5">
              <Text variant="caption">{label}</Text>
              <Text selectable variant="label">
                {value}
              </Text>
            </View>
          ))}
        </ListGroup>
      )}
      <View className="gap-1.5">
        <FieldLabel>Exact content</FieldLabel>
        <View className="rounded-2xl bg-surface p-4">
          <Text selectable testID="scanned-text" variant="code">
            {text}
          </Text>
        </View>
        <View className="flex-row">
          <Button
            label="Copy"
            icon={Copy}
            variant="link"
            size="small"
            onPress={() => copyText(text)}
          />
          <Button
            label="Share"
            icon={Share}
            variant="link"
            size="small"
            onPress={() => sharing.shareText(text)}
          />
        </View>
      </View>
    </View>
  )
}
