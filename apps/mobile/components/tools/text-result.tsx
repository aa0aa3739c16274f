import { useNavigation } from "@react-navigation/native"
import ExternalLink from "lucide-react-native/icons/external-link"
import Link2 from "lucide-react-native/icons/link-2"
import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"

import { Button } from "@/components/ui/button"
import { Text } from "@/components/ui/text"
import { useServices } from "@/hooks/use-services"
import { useIsSignedIn } from "@/hooks/use-session"
import { useToast } from "@/hooks/use-toast"
import { truncateText } from "@/lib/text"

const MAX_SHOWN_LENGTH = 3000

type TextResultProps = { text: string; isCode: boolean; children?: ReactNode }

export function TextResult({ text, isCode, children }: TextResultProps): ReactElement {
  return (
    <View className="gap-3 rounded-2xl bg-surface p-4">
      {text === "" ? (
        <Text variant="muted">The result is empty.</Text>
      ) : (
        <Text selectable variant={isCode ? "code" : "body"} className={isCode ? "leading-5" : ""}>
          {truncateText(text, MAX_SHOWN_LENGTH)}
        </Text>
      )}
      {text.length > MAX_SHOWN_LENGTH && (
        <Text variant="caption">This is the beginning. Copy and Share give you all of it.</Text>
      )}
      {children}
    </View>
  )
}

export function LinkResult({ url }: { url: string }): ReactElement {
  const navigation = useNavigation()
  const { browser } = useServices()
  const { showError } = useToast()
  const canShorten = useIsSignedIn() && /^https?:/i.test(url)
  const buttonProps = { variant: "raised", size: "small", className: "flex-1" } as const
  return (
    <TextResult text={url} isCode>
      <View className="flex-row gap-2">
        <Button
          {...buttonProps}
          label="Open"
          icon={ExternalLink}
          onPress={() =>
            browser.openExternally(url).catch(() => showError("No app here can open this link."))
          }
        />
        {canShorten && (
          <Button
            {...buttonProps}
            label="Shorten"
            icon={Link2}
            onPress={() => navigation.navigate("LinkEditor", { destinationUrl: url })}
          />
        )}
      </View>
    </TextResult>
  )
}
