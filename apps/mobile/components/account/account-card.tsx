import type { ReactElement } from "react"
import { View } from "react-native"

import { Text } from "@/components/ui/text"
import type { Session } from "@/services/api/types"

export function AccountCard({ user }: { user: Session["user"] }): ReactElement {
  const joinedMonth = new Date(user.created_at).toLocaleDateString(undefined, {
    month: "long",
    year: "numeric",
  })
  return (
    <View className="flex-row items-center gap-3.5 rounded-2xl bg-surface p-4">
      <View aria-hidden className="size-13 items-center justify-center rounded-full bg-primary">
        <Text variant="headline" maxFontSizeMultiplier={1.3} className="text-primary-foreground">
          {user.email.charAt(0).toUpperCase()}
        </Text>
      </View>
      <View className="flex-1 gap-0.5">
        <Text selectable className="font-semibold text-[16px]">
          {user.email}
        </Text>
        <Text variant="caption">Joined {joinedMonth}</Text>
      </View>
    </View>
  )
}
