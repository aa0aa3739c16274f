import type { ReactElement } from "react"

import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { type Link, useDeleteLink, useDependentQrCodes } from "@/hooks/use-links"
import { useToast } from "@/hooks/use-toast"
import { formatQuantity } from "@/lib/format"

type DeleteLinkDialogProps = { link: Link; onClose: () => void; onDeleted?: () => void }

export function DeleteLinkDialog({
  link,
  onClose,
  onDeleted,
}: DeleteLinkDialogProps): ReactElement {
  const { showSuccess, showError } = useToast()
  const deleteLink = useDeleteLink()
  const qrCodes = useDependentQrCodes(link.id)

  async function confirmDeletion(): Promise<void> {
    try {
      await deleteLink.mutateAsync(link.id)
      showSuccess("Link deleted")
      onDeleted?.()
    } catch (error) {
      showError(error)
    }
    onClose()
  }

  return (
    <ConfirmDialog
      title={`Delete /${link.slug}?`}
      message={`${describeQrCodes(qrCodes)}The short link stops working and its visits are deleted. This can’t be undone.`}
      confirmLabel="Delete"
      isPending={deleteLink.isPending || qrCodes.isLoading}
      onCancel={onClose}
      onConfirm={confirmDeletion}
    />
  )
}

function describeQrCodes({ data, isError }: ReturnType<typeof useDependentQrCodes>): string {
  if (isError) return "Any QR code that uses this link will stop working.\n\n"
  const [first, ...others] = data?.items ?? []
  if (!first) return ""
  const othersText = data?.next_cursor ? "many others" : formatQuantity(others.length, "other")
  return others.length === 0
    ? `The QR code “${first.name}” uses this link. Printed copies will stop working.\n\n`
    : `The QR code “${first.name}” and ${othersText} use this link. Printed copies will stop working.\n\n`
}
