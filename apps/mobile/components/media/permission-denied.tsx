import CameraOff from "lucide-react-native/icons/camera-off"
import ImageOff from "lucide-react-native/icons/image-off"
import type { ReactElement } from "react"
import { View } from "react-native"

import { Button } from "@/components/ui/button"
import { IconTile } from "@/components/ui/list"
import { Text } from "@/components/ui/text"
import { useServices } from "@/hooks/use-services"

const PERMISSIONS = {
  photos: { icon: ImageOff, title: "Photo access is off" },
  camera: { icon: CameraOff, title: "Camera access is off" },
}

type PermissionDeniedProps = {
  permission: keyof typeof PERMISSIONS
  /** Completes "Allow it in Settings to …", such as "choose a logo". */
  purpose: string
}

/** A card that says why a permission is needed, and opens the system settings. */
export function PermissionDenied({ permission, purpose }: PermissionDeniedProps): ReactElement {
  const { browser } = useServices()
  const { icon, title } = PERMISSIONS[permission]
  return (
    <View role="alert" className="gap-3 rounded-2xl bg-surface p-4">
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} />
        <View className="flex-1">
          <Text variant="label">{title}</Text>
          <Text variant="caption">Allow it in Settings to {purpose}.</Text>
        </View>
      </View>
      <Button
        label="Open Settings"
        variant="raised"
        size="small"
        onPress={() => browser.openSystemSettings()}
      />
    </View>
  )
}
