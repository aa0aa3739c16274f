import type { ReactElement } from "react"

import { SlugField } from "@/components/targets/slug-field"
import { Sheet } from "@/components/ui/sheet"
import { FormTextField } from "@/components/ui/text-field"
import type { PageControl } from "@/lib/pages/page-form"

import { PageImageField } from "./page-image-field"

type ProfileSheetProps = { control: PageControl; savedSlug?: string; onClose: () => void }

export function ProfileSheet({ control, savedSlug, onClose }: ProfileSheetProps): ReactElement {
  return (
    <Sheet isOpen title="Profile" onClose={onClose}>
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="Your name or brand"
        autoCapitalize="words"
      />
      <SlugField control={control} name="slug" label="Page address" savedSlug={savedSlug} />
      <PageImageField control={control} name="avatar_path" label="Photo or logo" kind="avatar" />
    </Sheet>
  )
}
