import { Image } from "expo-image"
import ImagePlus from "lucide-react-native/icons/image-plus"
import type { ReactElement } from "react"
import { useController } from "react-hook-form"
import { View } from "react-native"

import { PermissionDenied } from "@/components/media/permission-denied"
import { IconTile, ListGroup, ListRow } from "@/components/ui/list"
import { FieldError, FieldLabel } from "@/components/ui/text-field"
import { useImagePicker } from "@/hooks/use-image-picker"
import { formatByteCount } from "@/lib/tools/byte-count"
import type { ImageField, InputImage } from "@/lib/tools/fields"

import type { FieldInputProps } from "./field-input-props"

const THUMBNAIL_STYLE = { width: 40, height: 40, borderRadius: 12 }

export function ImageInput({
  field: { label, maxBytes },
  ...controller
}: FieldInputProps<ImageField>): ReactElement {
  const { field, fieldState } = useController(controller)
  const { pickImage, isDenied } = useImagePicker()
  const image = field.value as InputImage | null

  async function chooseImage(): Promise<void> {
    const pickedImage = await pickImage({ isOriginal: true })
    if (pickedImage) field.onChange(pickedImage)
  }

  return (
    <View className="gap-1.5">
      <FieldLabel>{label}</FieldLabel>
      <ListGroup>
        {image ? (
          <ListRow
            label={image.name}
            description={formatByteCount(image.byteCount)}
            value="Change"
            leading={<Image source={{ uri: image.uri }} alt="" style={THUMBNAIL_STYLE} />}
            onPress={chooseImage}
          />
        ) : (
          <ListRow
            label="Choose a photo"
            description={`Up to ${formatByteCount(maxBytes)}. It stays on your phone.`}
            leading={<IconTile icon={ImagePlus} />}
            onPress={chooseImage}
          />
        )}
      </ListGroup>
      <FieldError message={fieldState.error?.message} />
      {isDenied && <PermissionDenied permission="photos" purpose="choose a photo" />}
    </View>
  )
}
