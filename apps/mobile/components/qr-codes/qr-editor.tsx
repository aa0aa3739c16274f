import { zodResolver } from "@hookform/resolvers/zod"
import { useNavigation } from "@react-navigation/native"
import Printer from "lucide-react-native/icons/printer"
import { type ReactElement, useEffect, useRef, useState } from "react"
import { type FieldErrors, FormProvider, useForm } from "react-hook-form"
import { Keyboard } from "react-native"
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller"

import { IconButton } from "@/components/ui/button"
import { DiscardGuard } from "@/components/ui/discard-guard"
import { Screen, ScreenScrollView } from "@/components/ui/screen"
import { SegmentedControl } from "@/components/ui/segmented-control"
import { useUpdateLink } from "@/hooks/use-links"
import { useSaveQrCode } from "@/hooks/use-qr-codes"
import { useSubmitErrorHandler } from "@/hooks/use-submit-error-handler"
import { useToast } from "@/hooks/use-toast"
import { type QrFormValues, qrFormSchema, type QrSubmission } from "@/lib/qr/form"
import type { QrCode } from "@/lib/qr/qr-code"

import { ColorPanel } from "./color-panel"
import { ContentPanel } from "./content-panel"
import { EditorFooter } from "./editor-footer"
import { FramePanel } from "./frame-panel"
import { LinkWarning } from "./link-warning"
import { LogoPanel } from "./logo-panel"
import { useOffscreenRenderer } from "./offscreen-renderer"
import { PrintSheet } from "./print-sheet"
import { QrPreview } from "./qr-preview"

const PANELS = { Content: ContentPanel, Colours: ColorPanel, Logo: LogoPanel, Frame: FramePanel }
type PanelName = keyof typeof PANELS
const PANEL_OPTIONS = Object.keys(PANELS).map((label) => ({ label, value: label as PanelName }))
// Roughly the height of the preview and the segmented control.
const CONTENT_FIELDS_OFFSET = 340

type QrEditorProps = {
  /** When they change, the fields that the user has not edited follow. */
  values: QrFormValues
  /** Absent for a new code. */
  qrCode?: QrCode
}

export function QrEditor({ values, qrCode }: QrEditorProps): ReactElement {
  const navigation = useNavigation()
  const { showSuccess } = useToast()
  const saveQrCode = useSaveQrCode(qrCode?.id)
  const updateLink = useUpdateLink()
  const { renderPng, offscreenViews } = useOffscreenRenderer()
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null)
  const [panelName, setPanelName] = useState<PanelName>("Content")
  const [submissionToPrint, setSubmissionToPrint] = useState<QrSubmission | null>(null)
  const form = useForm({
    resolver: zodResolver(qrFormSchema),
    defaultValues: values,
    values,
    resetOptions: { keepDirtyValues: true },
  })
  const showSubmitError = useSubmitErrorHandler(form)
  const Panel = PANELS[panelName]

  // Closes once the discard guard is unmounted. A save changes `values`, which resets the form, so
  // the guard cannot rely on `isSubmitting` here.
  const isSaved = saveQrCode.isSuccess
  useEffect(() => {
    if (isSaved) navigation.goBack()
  }, [isSaved, navigation])

  // Every field that can be invalid is on the Content panel.
  function showInvalidFields({ payload }: FieldErrors<QrFormValues> = {}): void {
    setPanelName("Content")
    // An invalid text field is focused, which scrolls to it. A date picker cannot be.
    const hasInvalidTime = payload?.start_at || payload?.end_at
    if (hasInvalidTime && !payload.title) scrollView.current?.scrollTo({ y: CONTENT_FIELDS_OFFSET })
  }

  function submitForm(onValid: (submission: QrSubmission) => unknown): void {
    void form.handleSubmit((submission) => {
      Keyboard.dismiss()
      return onValid(submission)
    }, showInvalidFields)()
  }

  async function saveSubmission({ body, linkUpdate }: QrSubmission): Promise<void> {
    try {
      if (linkUpdate) await updateLink.mutateAsync(linkUpdate)
      await saveQrCode.mutateAsync(body)
      showSuccess("QR code saved")
    } catch (error) {
      showInvalidFields()
      showSubmitError(error)
    }
  }

  return (
    <FormProvider {...form}>
      <Screen
        title={qrCode?.name ?? "New QR code"}
        leading="close"
        actions={
          <IconButton
            label="Print sheet"
            icon={Printer}
            onPress={() => submitForm(setSubmissionToPrint)}
          />
        }
      >
        <ScreenScrollView ref={scrollView}>
          {qrCode && <LinkWarning qrCode={qrCode} />}
          <QrPreview />
          <SegmentedControl options={PANEL_OPTIONS} value={panelName} onChange={setPanelName} />
          <Panel />
        </ScreenScrollView>
        <EditorFooter
          renderPng={renderPng}
          submitForm={submitForm}
          isSaving={updateLink.isPending || saveQrCode.isPending}
          onSave={saveSubmission}
        />
        {submissionToPrint && (
          <PrintSheet
            name={submissionToPrint.body.name}
            artwork={submissionToPrint.artwork}
            renderPng={renderPng}
            onClose={() => setSubmissionToPrint(null)}
          />
        )}
        {offscreenViews}
        {!isSaved && <DiscardGuard control={form.control} />}
      </Screen>
    </FormProvider>
  )
}
