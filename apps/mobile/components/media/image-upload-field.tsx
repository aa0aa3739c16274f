import { Image } from "expo-image"
import ImagePlus from "lucide-react-native/icons/image-plus"
import Trash2 from "lucide-react-native/icons/trash-2"
import type { ReactElement } from "react"
import { Pressable, View } from "react-native"

import { IconButton } from "@/components/ui/button"
import { Icon } from "@/components/ui/icon"
import { ProgressBar } from "@/components/ui/progress-bar"
import { Text } from "@/components/ui/text"
import { FieldError, FieldLabel } from "@/components/ui/text-field"
import { useIsOnline } from "@/hooks/use-connectivity"
import { useImagePicker } from "@/hooks/use-image-picker"
import { type ImageKind, type UploadedImage, useImageUpload } from "@/hooks/use-media"
import { mergeClassNames } from "@/lib/class-names"

import { PermissionDenied } from "./permission-denied"

const THUMBNAIL_CLASS_NAMES: Record<ImageKind, string> = {
  avatar: "size-14 rounded-full",
  logo: "size-14 rounded-lg",
  block: "h-14 w-20 rounded-lg",
  share: "h-14 w-24 rounded-lg",
}

type ImageUploadFieldProps = {
  label: string
  /** Decides the size that the server stores, and the shape of the thumbnail. */
  kind: ImageKind
  value: UploadedImage | null
  onChange: (image: UploadedImage | null) => void
  hint?: string
  error?: string
}

/** Picks a photo and uploads it at once. `onChange` receives the stored image. */
export function ImageUploadField({
  label,
  kind,
  value,
  onChange,
  hint,
  error,
}: ImageUploadFieldProps): ReactElement {
  const isOnline = useIsOnline()
  const { pickImage, isDenied } = useImagePicker()
  const { uploadImage, pendingImage, progress, errorMessage } = useImageUpload(kind, onChange)
  const name = label.toLowerCase()
  const thumbnailUri = pendingImage?.uri ?? value?.url
  const actionLabel = `${value ? "Replace" : "Choose"} ${name}`

  async function chooseImage(): Promise<void> {
    const image = await pickImage()
    if (image) uploadImage(image)
  }

  return (
    <View className="gap-1.5">
      <FieldLabel>{label}</FieldLabel>
      <View className="flex-row items-center rounded-2xl bg-surface pr-1.5">
        <Pressable
          role="button"
          aria-label={actionLabel}
          disabled={!isOnline || pendingImage !== null}
          className="flex-1 flex-row items-center gap-3 p-3 active:opacity-70"
          onPress={chooseImage}
        >
          <View
            className={mergeClassNames(
              "items-center justify-center overflow-hidden bg-surface-raised",
              THUMBNAIL_CLASS_NAMES[kind],
            )}
          >
            {thumbnailUri ? (
              <Image
                source={thumbnailUri}
                alt=""
                contentFit={kind === "logo" ? "contain" : "cover"}
                style={{ width: "100%", height: "100%" }}
              />
            ) : (
              <Icon icon={ImagePlus} size={22} color="muted-foreground" />
            )}
          </View>
          <View className="flex-1 gap-0.5">
            <Text variant="label">{pendingImage ? "Uploading…" : actionLabel}</Text>
            {pendingImage ? (
              <ProgressBar label="Upload" progress={progress} />
            ) : (
              <Text variant="caption">
                {isOnline ? "From your photos, under\u00A05\u00A0MB" : "Needs a connection"}
              </Text>
            )}
          </View>
        </Pressable>
        {value && !pendingImage && (
          <IconButton
            label={`Remove ${name}`}
            icon={Trash2}
            size={20}
            color="muted-foreground"
            onPress={() => onChange(null)}
          />
        )}
      </View>
      <FieldError message={errorMessage ?? error} />
      {hint ? <Text variant="caption">{hint}</Text> : null}
      {isDenied && <PermissionDenied permission="photos" purpose="choose an image" />}
    </View>
  )
}
