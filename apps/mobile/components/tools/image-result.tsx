import { Image } from "expo-image"
import Download from "lucide-react-native/icons/download"
import { type ReactElement, useState } from "react"
import { View } from "react-native"

import { PermissionDenied } from "@/components/media/permission-denied"
import { Button } from "@/components/ui/button"
import { Text } from "@/components/ui/text"
import { useServices } from "@/hooks/use-services"
import { useToast } from "@/hooks/use-toast"
import { convertToImageFile } from "@/lib/tools/data-url"

export function ImageResult({ label, dataUrl }: { label: string; dataUrl: string }): ReactElement {
  const { photoLibrary } = useServices()
  const { showSuccess, showError } = useToast()
  const [isDenied, setIsDenied] = useState(false)

  async function saveImage(): Promise<void> {
    const outcome = await photoLibrary.saveImage(convertToImageFile(dataUrl))
    setIsDenied(outcome === "denied")
    if (outcome === "saved") showSuccess("Saved to photos")
  }

  return (
    <>
      <View className="overflow-hidden rounded-2xl bg-surface">
        <View className="aspect-video bg-surface-raised">
          <Image source={{ uri: dataUrl }} alt={label} contentFit="contain" style={{ flex: 1 }} />
        </View>
        <View className="flex-row items-center gap-3 py-2 pr-2 pl-4">
          <Text variant="caption" className="flex-1">
            {label}
          </Text>
          <Button
            label="Save"
            aria-label={`Save to photos: ${label}`}
            icon={Download}
            variant="raised"
            size="small"
            onPress={() => saveImage().catch(() => showError("This couldn’t be saved to photos."))}
          />
        </View>
      </View>
      {isDenied && <PermissionDenied permission="photos" purpose="save this image" />}
    </>
  )
}
