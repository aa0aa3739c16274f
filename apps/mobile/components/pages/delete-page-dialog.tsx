import type { ReactElement } from "react"

import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { usePageDraft } from "@/hooks/use-page-draft"
import { type PageListItem, useDeletePage } from "@/hooks/use-pages"
import { useToast } from "@/hooks/use-toast"

type DeletePageDialogProps = { page: PageListItem; onClose: () => void; onDeleted?: () => void }

export function DeletePageDialog({
  page,
  onClose,
  onDeleted,
}: DeletePageDialogProps): ReactElement {
  const deletePage = useDeletePage()
  const { setValue: setDraft } = usePageDraft(page.id)
  const { showSuccess, showError } = useToast()

  function finishDeletion(): void {
    void setDraft(null)
    showSuccess("Page deleted")
    onDeleted?.()
  }

  return (
    <ConfirmDialog
      title={`Delete /${page.slug}?`}
      message="The page goes offline, and its blocks and visits are deleted. This can’t be undone."
      confirmLabel="Delete"
      isPending={deletePage.isPending}
      onCancel={onClose}
      onConfirm={() =>
        deletePage.mutateAsync(page.id).then(finishDeletion, showError).finally(onClose)
      }
    />
  )
}
