import ImageIcon from "lucide-react-native/icons/image"
import ScanLine from "lucide-react-native/icons/scan-line"
import SearchX from "lucide-react-native/icons/search-x"
import { type ReactElement, useEffect, useEffectEvent, useState } from "react"

import { PermissionDenied } from "@/components/media/permission-denied"
import { CameraScanner } from "@/components/qr-codes/camera-scanner"
import { ScanResult } from "@/components/qr-codes/scan-result"
import { Banner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { Screen, ScreenScrollView } from "@/components/ui/screen"
import { useImagePicker } from "@/hooks/use-image-picker"
import { usePhotoDecoder } from "@/hooks/use-qr-reader"
import { useServices } from "@/hooks/use-services"
import { useScanRecorder } from "@/hooks/use-tool-history"

export function QrReaderScreen(): ReactElement {
  const { haptics } = useServices()
  const recordScan = useScanRecorder()
  const [text, setText] = useState<string | null>(null)

  // The camera reports a code on every frame until it is unmounted, so this follows the state.
  const announceScan = useEffectEvent((scannedText: string) => {
    haptics.play("success")
    recordScan(scannedText)
  })
  useEffect(() => {
    if (text !== null) announceScan(text)
  }, [text])

  return (
    <Screen title="Scan a code" leading="back">
      <ScreenScrollView>
        {text === null ? (
          <>
            <CameraScanner onScan={(scannedText) => setText((first) => first ?? scannedText)} />
            <PhotoScanner onScan={setText} />
          </>
        ) : (
          <>
            <ScanResult text={text} />
            <Button
              label="Scan another"
              icon={ScanLine}
              variant="secondary"
              onPress={() => setText(null)}
            />
          </>
        )}
      </ScreenScrollView>
    </Screen>
  )
}

function PhotoScanner({ onScan }: { onScan: (text: string) => void }): ReactElement {
  const { pickImage, isDenied } = useImagePicker()
  const decoder = usePhotoDecoder()

  async function scanPhoto(): Promise<void> {
    const image = await pickImage()
    if (image) decoder.mutate(image, { onSuccess: (text) => text !== null && onScan(text) })
  }

  return (
    <>
      {(decoder.data === null || decoder.isError) && (
        <Banner
          icon={SearchX}
          message="No QR code found in that photo. Try a closer, sharper one."
        />
      )}
      {isDenied && <PermissionDenied permission="photos" purpose="read a code from a photo" />}
      <Button
        label="Choose a photo"
        icon={ImageIcon}
        variant="secondary"
        isLoading={decoder.isPending}
        onPress={scanPhoto}
      />
    </>
  )
}
