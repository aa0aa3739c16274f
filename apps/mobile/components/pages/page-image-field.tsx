import type { ComponentProps, ReactElement } from "react"
import { useController } from "react-hook-form"

import { ImageUploadField } from "@/components/media/image-upload-field"
import { useMediaUrl } from "@/hooks/use-media-url"
import type { PageControl } from "@/lib/pages/page-form"

type PageImageFieldProps = Omit<ComponentProps<typeof ImageUploadField>, "value" | "onChange"> & {
  control: PageControl
  name: "avatar_path" | "seo_image_path" | `blocks.${number}.data.path`
}

/** An `ImageUploadField` bound to a media path of the page form, which is "" without an image. */
export function PageImageField({ control, name, ...props }: PageImageFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name })
  const url = useMediaUrl(field.value)
  return (
    <ImageUploadField
      {...props}
      value={url === null ? null : { path: field.value, url }}
      error={fieldState.error?.message}
      onChange={(image) => field.onChange(image?.path ?? "")}
    />
  )
}
