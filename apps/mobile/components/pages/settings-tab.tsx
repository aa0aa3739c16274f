import EyeOff from "lucide-react-native/icons/eye-off"
import type { ReactElement } from "react"
import { useController, useWatch } from "react-hook-form"
import { View } from "react-native"

import { PasswordRow } from "@/components/targets/password-row"
import { ListGroup, Section, SwitchRow } from "@/components/ui/list"
import { ScreenScrollView } from "@/components/ui/screen"
import { Text } from "@/components/ui/text"
import { FormTextField } from "@/components/ui/text-field"
import { useConfig } from "@/hooks/use-config"
import { type PageControl, PLACEHOLDER_TITLE } from "@/lib/pages/page-form"

import { PageImageField } from "./page-image-field"

type SettingsTabProps = { control: PageControl; hasSavedPassword: boolean }

export function SettingsTab({ control, hasSavedPassword }: SettingsTabProps): ReactElement {
  const sensitive = useController({ control, name: "sensitive" }).field
  return (
    <ScreenScrollView>
      <Section title="Access">
        <ListGroup>
          <PasswordRow control={control} name="password" hasSavedPassword={hasSavedPassword} />
          <SwitchRow
            icon={EyeOff}
            label="Sensitive content"
            description="Visitors see a warning first."
            value={sensitive.value}
            onValueChange={sensitive.onChange}
          />
        </ListGroup>
      </Section>
      <Section title="Search and sharing">
        <View className="gap-4">
          <SearchResultSample control={control} />
          <FormTextField
            control={control}
            name="seo_title"
            label="SEO title"
            placeholder="Same as the page’s title"
          />
          <FormTextField
            control={control}
            name="seo_description"
            label="SEO description"
            placeholder="One or two sentences about this page"
            multiline
            inputClassName="min-h-20"
          />
          <PageImageField
            control={control}
            name="seo_image_path"
            label="Share image"
            hint="Shown when the page is shared in a chat or a post."
            kind="share"
          />
        </View>
      </Section>
    </ScreenScrollView>
  )
}

function SearchResultSample({ control }: { control: PageControl }): ReactElement {
  const config = useConfig()
  const [title, slug, seoTitle, seoDescription] = useWatch({
    control,
    name: ["title", "slug", "seo_title", "seo_description"],
  })
  return (
    <View className="gap-0.5 rounded-2xl border border-border p-4">
      <Text variant="caption" numberOfLines={1}>
        {config?.short_domain}
        {slug ? ` › ${slug}` : ""}
      </Text>
      <Text variant="title" numberOfLines={1} className="font-medium text-accent">
        {seoTitle.trim() || title.trim() || PLACEHOLDER_TITLE}
      </Text>
      <Text variant="caption" numberOfLines={2} className="min-h-9">
        {seoDescription.trim() || "This is how your page can look in search results."}
      </Text>
    </View>
  )
}
