import History from "lucide-react-native/icons/history"
import type { ReactElement } from "react"
import { View } from "react-native"

import { Button } from "@/components/ui/button"
import { Icon } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import type { PageDraft } from "@/lib/pages/page-form"

export function DraftNotice({
  draft,
  onDiscard,
}: {
  draft: PageDraft
  onDiscard: () => void
}): ReactElement {
  return (
    <View role="alert" className="flex-row items-center gap-2 rounded-lg bg-accent/10 pl-3">
      <Icon icon={History} size={16} color="accent" />
      <Text className="flex-1 py-2 font-medium text-sm text-accent">
        {draft.isPasswordOmitted
          ? "Unsaved changes restored, except the password. Enter it again in Settings."
          : "Unsaved changes restored."}
      </Text>
      <Button label="Start over" variant="link" size="small" onPress={onDiscard} />
    </View>
  )
}
