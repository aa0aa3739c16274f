import type { LucideIcon } from "lucide-react-native"
import Download from "lucide-react-native/icons/download"
import Share from "lucide-react-native/icons/share"
import type { ReactElement } from "react"
import { ActivityIndicator, View } from "react-native"

import { PermissionDenied } from "@/components/media/permission-denied"
import { Button, IconButton } from "@/components/ui/button"
import { ScreenFooter } from "@/components/ui/screen"
import { Sheet } from "@/components/ui/sheet"
import { useIsOnline } from "@/hooks/use-connectivity"
import { useIsUploadingImage } from "@/hooks/use-media"
import { useQrExport } from "@/hooks/use-qr-export"
import type { RenderPng } from "@/hooks/use-scan-check"
import type { QrSubmission } from "@/lib/qr/form"

type EditorFooterProps = {
  renderPng: RenderPng
  /** Validates the form, and calls `onValid` or shows the errors. */
  submitForm: (onValid: (submission: QrSubmission) => unknown) => void
  isSaving: boolean
  onSave: (submission: QrSubmission) => Promise<void>
}

export function EditorFooter({
  renderPng,
  submitForm,
  isSaving,
  onSave,
}: EditorFooterProps): ReactElement {
  const isOnline = useIsOnline()
  const isUploadingLogo = useIsUploadingImage()
  const { exportCode, pendingTarget, isPhotoAccessDenied, clearDenial } = useQrExport(renderPng)

  function renderExportButton(
    target: "share" | "photos",
    label: string,
    icon: LucideIcon,
  ): ReactElement {
    return (
      <View className="min-h-13 w-13 items-center justify-center rounded-xl bg-surface">
        {pendingTarget === target ? (
          <ActivityIndicator accessible accessibilityLabel="Making the image" />
        ) : (
          <IconButton
            label={label}
            icon={icon}
            size={20}
            className="size-13"
            disabled={pendingTarget !== null || isUploadingLogo}
            onPress={() =>
              submitForm(({ body, artwork }) => exportCode({ target, name: body.name, artwork }))
            }
          />
        )}
      </View>
    )
  }

  return (
    <>
      <ScreenFooter>
        {renderExportButton("share", "Share PNG", Share)}
        {renderExportButton("photos", "Save to photos", Download)}
        <Button
          label="Save"
          className="flex-1"
          disabled={!isOnline || isUploadingLogo}
          isLoading={isSaving}
          onPress={() => submitForm(onSave)}
        />
      </ScreenFooter>
      <Sheet
        title="Save to photos"
        isOpen={isPhotoAccessDenied}
        onClose={clearDenial}
        closeLabel="Not now"
      >
        <PermissionDenied permission="photos" purpose="save this code to your photos" />
      </Sheet>
    </>
  )
}
