import Pencil from "lucide-react-native/icons/pencil"
import type { ReactElement } from "react"
import { useFormState, useWatch } from "react-hook-form"
import { Pressable, View } from "react-native"

import { Icon } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import { FieldError } from "@/components/ui/text-field"
import { useConfig } from "@/hooks/use-config"
import { useMediaUrl } from "@/hooks/use-media-url"
import { type PageControl, PLACEHOLDER_TITLE } from "@/lib/pages/page-form"

import { PageAvatar } from "./theme-sample"

type ProfileCardProps = { control: PageControl; savedSlug?: string; onPress: () => void }

/** The page's photo, title and address, at the top of its blocks. */
export function ProfileCard({ control, savedSlug, onPress }: ProfileCardProps): ReactElement {
  const config = useConfig()
  const [title, typedSlug, avatarPath, theme] = useWatch({
    control,
    name: ["title", "slug", "avatar_path", "theme"],
  })
  const { errors } = useFormState({ control, name: ["title", "slug"] })
  const avatarUrl = useMediaUrl(avatarPath)
  const slug = typedSlug.trim().toLowerCase() || savedSlug
  return (
    <Pressable
      role="button"
      accessibilityHint="Edits the photo, title and address"
      testID="profile-card"
      className="min-h-22 flex-row items-center gap-3 rounded-2xl bg-surface p-4 active:bg-surface-raised"
      onPress={onPress}
    >
      <PageAvatar theme={theme} title={title || PLACEHOLDER_TITLE} url={avatarUrl} size={54} />
      <View className="flex-1">
        <Text variant="title" numberOfLines={1}>
          {title.trim() || "Name your page"}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {slug ? `${config?.short_domain ?? ""}/${slug}` : "Title, photo and address"}
        </Text>
        <FieldError message={(errors.title ?? errors.slug)?.message} />
      </View>
      <Icon icon={Pencil} size={18} color="muted-foreground" />
    </Pressable>
  )
}
