import CameraOff from "lucide-react-native/icons/camera-off"
import Flashlight from "lucide-react-native/icons/flashlight"
import { type ReactElement, useState } from "react"
import { View } from "react-native"
import Svg, { Path } from "react-native-svg"

import { PermissionDenied } from "@/components/media/permission-denied"
import { IconButton } from "@/components/ui/button"
import { EmptyState } from "@/components/ui/empty-state"
import { Text } from "@/components/ui/text"
import { useCameraPermission } from "@/hooks/use-qr-reader"
import { useServices } from "@/hooks/use-services"
import { useThemeColor } from "@/hooks/use-theme-color"
import { mergeClassNames } from "@/lib/class-names"

const GUIDE_SIZE = 210
const GUIDE_CORNERS_PATH =
  "M2 22V12A10 10 0 0 1 12 2H22M78 2H88A10 10 0 0 1 98 12V22M98 78V88A10 10 0 0 1 88 98H78M22 98H12A10 10 0 0 1 2 88V78"

export function CameraScanner({ onScan }: { onScan: (text: string) => void }): ReactElement {
  const { Viewfinder } = useServices().camera
  const isGranted = useCameraPermission()
  const guideColor = useThemeColor("white")
  const [isTorchOn, setIsTorchOn] = useState(false)
  const [hasFailed, setHasFailed] = useState(false)

  if (isGranted === false) {
    return (
      <View className="grow justify-center">
        <PermissionDenied permission="camera" purpose="scan codes, or choose a photo of one" />
      </View>
    )
  }
  if (hasFailed) {
    return (
      <EmptyState
        icon={CameraOff}
        title="The camera didn’t start"
        message="Another app may be using it. You can still choose a photo of the code."
      />
    )
  }
  return (
    <View className="min-h-90 grow overflow-hidden rounded-3xl bg-black">
      {isGranted && (
        <View className="absolute inset-0">
          <Viewfinder isTorchOn={isTorchOn} onScan={onScan} onError={() => setHasFailed(true)} />
        </View>
      )}
      <View className="grow items-center justify-between p-5">
        <View className="rounded-full bg-black/60 px-4 py-2">
          <Text variant="label" className="text-center text-white">
            Point at a QR code
          </Text>
        </View>
        <Svg aria-hidden width={GUIDE_SIZE} height={GUIDE_SIZE} viewBox="0 0 100 100">
          <Path
            d={GUIDE_CORNERS_PATH}
            fill="none"
            stroke={guideColor}
            strokeWidth={2}
            strokeLinecap="round"
          />
        </Svg>
        <IconButton
          label={isTorchOn ? "Turn torch off" : "Turn torch on"}
          icon={Flashlight}
          color={isTorchOn ? "primary-foreground" : "white"}
          className={mergeClassNames("size-14", isTorchOn ? "bg-primary" : "bg-black/60")}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </View>
  )
}
