import FileX from "lucide-react-native/icons/file-x"
import RotateCw from "lucide-react-native/icons/rotate-cw"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import type { ReactElement } from "react"
import { View } from "react-native"

import { Banner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { EmptyState, ErrorState } from "@/components/ui/empty-state"
import { ScreenFooter, ScreenScrollView } from "@/components/ui/screen"
import { ListSkeleton } from "@/components/ui/skeleton"
import { useIsOnline } from "@/hooks/use-connectivity"
import type { ImportReport, LinkImport } from "@/hooks/use-link-transfer"
import { formatQuantity } from "@/lib/format"
import { ApiError, describeError } from "@/services/api/api-error"
import type { PickedDocument } from "@/services/document-picker"

import { FileCard, ImportProgress } from "./file-card"
import { ImportReportList } from "./import-report"

type StepProps = { file: PickedDocument; linkImport: LinkImport }

/** What follows the choice of a file: its check, the preview, and the final report. */
export function ImportSteps({
  onViewLinks,
  ...stepProps
}: StepProps & { onViewLinks: () => void }): ReactElement {
  const { file, linkImport } = stepProps
  const { preview, submission, clearFile } = linkImport
  if (submission.data) {
    return (
      <>
        <ImportReportList fileName={file.name} report={submission.data} isSaved />
        <ScreenFooter>
          <Button label="Done" variant="secondary" onPress={clearFile} />
          <Button label="View links" className="flex-1" onPress={onViewLinks} />
        </ScreenFooter>
      </>
    )
  }
  if (preview.data) return <PreviewStep {...stepProps} report={preview.data} />
  return preview.error ? <FailedStep {...stepProps} /> : <CheckingStep {...stepProps} />
}

function CheckingStep({ file, linkImport }: StepProps): ReactElement {
  return (
    <View className="flex-1 gap-2 overflow-hidden">
      <View className="px-4">
        <FileCard name={file.name} caption="Not saved yet" onRemove={linkImport.clearFile}>
          <ImportProgress
            uploadProgress={linkImport.uploadProgress}
            processingLabel="Checking each row…"
          />
        </FileCard>
      </View>
      <ListSkeleton />
    </View>
  )
}

function FailedStep({ file, linkImport }: StepProps): ReactElement {
  const { preview, chooseFile, clearFile } = linkImport
  const isFileInvalid = preview.error instanceof ApiError && "file" in preview.error.fieldErrors
  return (
    <ScreenScrollView>
      <FileCard name={file.name} caption="Nothing was imported" onRemove={clearFile} />
      {isFileInvalid ? (
        <EmptyState icon={FileX} title="Can’t use this file" message={describeError(preview.error)}>
          <Button label="Choose another file" onPress={chooseFile} />
        </EmptyState>
      ) : (
        <ErrorState error={preview.error} onRetry={() => preview.mutate(file)} />
      )}
    </ScreenScrollView>
  )
}

function PreviewStep({
  file,
  linkImport,
  report,
}: StepProps & { report: ImportReport }): ReactElement {
  const { submission, uploadProgress, chooseFile, clearFile } = linkImport
  const isOnline = useIsOnline()
  const linkCount = formatQuantity(report.created_count, "link")
  return (
    <>
      <ImportReportList
        fileName={file.name}
        report={report}
        isSaved={false}
        onRemoveFile={submission.isPending ? undefined : clearFile}
      />
      <ScreenFooter>
        <View className="flex-1 gap-2">
          {submission.isPending && (
            <ImportProgress uploadProgress={uploadProgress} processingLabel="Saving your links…" />
          )}
          {submission.error && isOnline && (
            <Banner
              icon={TriangleAlert}
              tone="destructive"
              message={`${describeError(submission.error)} No link is ever added twice.`}
            />
          )}
          {report.created_count === 0 ? (
            <Button label="Choose another file" disabled={!isOnline} onPress={chooseFile} />
          ) : (
            <Button
              label={submission.error ? "Retry" : `Import ${linkCount}`}
              icon={submission.error ? RotateCw : undefined}
              disabled={!isOnline}
              isLoading={submission.isPending}
              onPress={() => submission.mutate(file)}
            />
          )}
        </View>
      </ScreenFooter>
    </>
  )
}
