import Eye from "lucide-react-native/icons/eye"
import { type ReactElement, useState } from "react"
import { useFormState } from "react-hook-form"

import { Button } from "@/components/ui/button"
import { ScreenFooter } from "@/components/ui/screen"
import { useIsOnline } from "@/hooks/use-connectivity"
import { useIsUploadingImage } from "@/hooks/use-media"
import { useOpenLivePage } from "@/hooks/use-page-preview"
import { getPreviewContent, type PageForm, type PreviewContent } from "@/lib/pages/page-form"

import { PreviewSheet } from "./preview-sheet"

type EditorFooterProps = { form: PageForm; pageId?: string; onSave: () => void }

export function EditorFooter({ form, pageId, onSave }: EditorFooterProps): ReactElement {
  const isOnline = useIsOnline()
  const isUploading = useIsUploadingImage()
  const openLivePage = useOpenLivePage()
  const { isDirty, isSubmitting } = useFormState({ control: form.control })
  const [preview, setPreview] = useState<PreviewContent | null>(null)

  function openPreview(): void {
    if (pageId && !isDirty) openLivePage.mutate(pageId)
    else setPreview(getPreviewContent(form.getValues()))
  }

  return (
    <>
      <ScreenFooter>
        <Button
          label="Preview"
          icon={Eye}
          variant="secondary"
          className="flex-1 px-2"
          disabled={!isOnline}
          isLoading={openLivePage.isPending}
          onPress={openPreview}
        />
        <Button
          label={pageId ? "Save" : "Publish"}
          className="flex-1 px-2"
          disabled={!isOnline || isUploading}
          isLoading={isSubmitting}
          onPress={onSave}
        />
      </ScreenFooter>
      {preview && <PreviewSheet {...preview} onClose={() => setPreview(null)} />}
    </>
  )
}
